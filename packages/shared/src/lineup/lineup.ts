import { FIELD_POSITIONS, POSITIONS, type Player, type Position } from '../roster';
import type { Lineup } from './lineupSchema';
import { positionOf } from './slots';

export const ORDER_MODES = ['nine', 'withDH', 'everyone'] as const;

export type OrderMode = (typeof ORDER_MODES)[number];

export function createLineup(fields: Pick<Lineup, 'id' | 'teamId' | 'name' | 'updatedAt'> & Partial<Lineup>): Lineup {
    return {
        draft: false,
        formation: 'standard',
        slots: {},
        battingOrder: [],
        orderMode: 'nine',
        dhBatsForPitcher: false,
        lockedPositions: [],
        lockedSpots: [],
        vacatedSpots: [],
        absent: [],
        ...fields,
    };
}

export function presentPlayers(lineup: Lineup, roster: readonly Player[]): Player[] {
    return roster.filter((player) => !player.archived && !lineup.absent.includes(player.id));
}

/** Those present who neither field nor bat. */
export function substitutes(lineup: Lineup, roster: readonly Player[]): Player[] {
    return presentPlayers(lineup, roster).filter(({ id }) => !positionOf(lineup.slots, id) && !lineup.battingOrder.includes(id));
}

export function positionsInUse({ orderMode }: Lineup): readonly Position[] {
    return orderMode === 'withDH' ? POSITIONS : FIELD_POSITIONS;
}

export function openPositions(lineup: Lineup): Position[] {
    return positionsInUse(lineup).filter((position) => !lineup.slots[position]);
}

/** The ids that the batting order has to hold. A pitcher bats for himself until there is a DH to do it. */
export function battersOf(lineup: Lineup, roster: readonly Player[]): string[] {
    if (lineup.orderMode === 'everyone') return presentPlayers(lineup, roster).map((player) => player.id);
    const pitcherSits = lineup.dhBatsForPitcher && lineup.slots.DH !== undefined;
    return positionsInUse(lineup).flatMap((position) => (position === 'P' && pitcherSits ? [] : (lineup.slots[position] ?? [])));
}

export interface Batter {
    player: Player;
    /** 0 leads off. */
    spot: number;
    /** None for someone who bats from the bench. */
    position?: Position;
}

export function battersInOrder(lineup: Lineup, roster: readonly Player[]): Batter[] {
    return lineup.battingOrder.flatMap((id, spot) => {
        const player = roster.find((candidate) => candidate.id === id);
        return player ? { player, spot, position: positionOf(lineup.slots, id) } : [];
    });
}
