import type { Player, Position } from '../roster';
import { rankCandidates } from './candidates';
import { presentPlayers, type OrderMode } from './lineup';
import type { Lineup } from './lineupSchema';
import { changeLineup } from './reconcile';
import { moveInSlots, positionOf, type Place } from './slots';

function toggled<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Placing an absent player marks him present, naming a DH turns the DH on, and a lock on either position is released. */
export function movePlayer(lineup: Lineup, roster: readonly Player[], playerId: string, to: Place): Lineup {
    const change: Partial<Lineup> = {
        slots: moveInSlots(lineup.slots, playerId, to),
        absent: lineup.absent.filter((id) => id !== playerId),
        orderMode: to === 'DH' ? 'withDH' : lineup.orderMode,
    };
    return changeLineup(lineup, change, roster);
}

/** The locked position that this move would disturb, if any. */
export function lockInTheWay(lineup: Lineup, playerId: string, to: Place): Position | undefined {
    return lineup.lockedPositions.find((position) => position === to || position === positionOf(lineup.slots, playerId));
}

export function togglePositionLock(lineup: Lineup, position: Position): Lineup {
    return lineup.slots[position] ? { ...lineup, lockedPositions: toggled(lineup.lockedPositions, position) } : lineup;
}

export function toggleAbsent(lineup: Lineup, roster: readonly Player[], playerId: string): Lineup {
    return changeLineup(lineup, { absent: toggled(lineup.absent, playerId) }, roster);
}

/** With DH starts with the bench's best fit in that slot. */
export function setOrderMode(lineup: Lineup, roster: readonly Player[], orderMode: OrderMode): Lineup {
    const bench = presentPlayers(lineup, roster).filter(({ id }) => !positionOf(lineup.slots, id));
    const DH = lineup.slots.DH ?? rankCandidates('DH', bench)[0]?.player.id;
    return changeLineup(lineup, { orderMode, slots: { ...lineup.slots, DH } }, roster);
}

export function setDhBatsForPitcher(lineup: Lineup, roster: readonly Player[], dhBatsForPitcher: boolean): Lineup {
    return changeLineup(lineup, { dhBatsForPitcher }, roster);
}

/** Empties the field in every inning. The players assigned next bat in the order of their assignment. */
export function clearField(lineup: Lineup, roster: readonly Player[]): Lineup {
    const laterInnings = lineup.laterInnings?.map(() => ({ slots: {}, locked: [] }));
    return { ...changeLineup(lineup, { slots: {}, laterInnings }, roster), vacatedSpots: [] };
}
