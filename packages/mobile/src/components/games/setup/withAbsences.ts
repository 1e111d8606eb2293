import {
    movePlayer,
    openPositions,
    positionOf,
    presentPlayers,
    rankCandidates,
    toggleAbsent,
    type Lineup,
} from '@rosinbook/shared/lineup';
import type { Player } from '@rosinbook/shared/roster';

/** A saved lineup on the day: the bench's best fit takes each absent starter's position and spot, and nobody else moves. */
export function withAbsences(
    saved: Lineup,
    roster: readonly Player[],
    absent: readonly string[],
    resting: readonly string[]
): Lineup {
    const thinned = roster
        .filter(({ id }) => absent.includes(id) !== saved.absent.includes(id))
        .reduce((lineup, { id }) => toggleAbsent(lineup, roster, id), saved);
    return openPositions(thinned).reduce((lineup, position) => {
        const best = rankCandidates(position, presentPlayers(lineup, roster), resting).find(
            ({ player }) => !positionOf(lineup.slots, player.id)
        );
        return best ? movePlayer(lineup, roster, best.player.id, position) : lineup;
    }, thinned);
}
