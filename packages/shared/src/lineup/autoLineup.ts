import { FIELD_POSITIONS, type Player, type Position } from '../roster';
import { autoOrder } from './autoOrder';
import { FITS, rankCandidates, type Candidate } from './candidates';
import { battersOf, positionsInUse, presentPlayers } from './lineup';
import type { Lineup, Slots } from './lineupSchema';
import { changeLineup, reconcileLineup } from './reconcile';
import { positionOf } from './slots';

/** One pass over the positions for each kind of fit, so that a fallback never takes the only shortstop. */
function fillSlots(taken: Slots, positions: readonly Position[], players: readonly Player[], resting: readonly string[]): Slots {
    const slots = { ...taken };
    const bestFor = (position: Position, others: Slots): Candidate | undefined =>
        rankCandidates(
            position,
            players.filter(({ id }) => !positionOf(others, id)),
            resting
        )[0];

    for (const fit of FITS) {
        for (const position of positions.filter((open) => !slots[open])) {
            const best = bestFor(position, slots);
            if (best?.fit !== fit) continue;
            // Nobody left may play here, so this position picks first and the others start again.
            const firstPick = fit === 'unavailable' ? bestFor(position, taken) : undefined;
            if (firstPick && firstPick.fit !== 'unavailable') {
                return fillSlots({ ...taken, [position]: firstPick.player.id }, positions, players, resting);
            }
            slots[position] = best.player.id;
        }
    }
    return slots;
}

/** A player locked to a batting spot has to bat: if the rule would bench him, he keeps the position he has. */
function autoSlots(lineup: Lineup, players: readonly Player[], kept: readonly Position[], resting: readonly string[]): Slots {
    const taken: Slots = Object.fromEntries(kept.map((position) => [position, lineup.slots[position]]));
    const positions = players.length > FIELD_POSITIONS.length ? positionsInUse(lineup) : FIELD_POSITIONS;
    const slots = fillSlots(taken, positions, players, resting);
    const batters = battersOf({ ...lineup, slots }, players);
    const owed = lineup.lockedSpots
        .flatMap(({ playerId }) => (batters.includes(playerId) ? [] : (positionOf(lineup.slots, playerId) ?? [])))
        .filter((position) => !kept.includes(position));
    return owed.length > 0 ? autoSlots(lineup, players, [...kept, ...owed], resting) : slots;
}

/** Fills field and order around the locks and absences. Those in `resting` pitch only when nobody else is left. */
export function autoLineup(stored: Lineup, roster: readonly Player[], resting: readonly string[] = []): Lineup {
    const lineup = reconcileLineup(stored, roster);
    const slots = autoSlots(lineup, presentPlayers(lineup, roster), lineup.lockedPositions, resting);
    const fielded = changeLineup(lineup, { slots }, roster);
    return { ...fielded, battingOrder: autoOrder(fielded, roster), vacatedSpots: [] };
}
