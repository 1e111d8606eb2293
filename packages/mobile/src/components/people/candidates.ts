import {
    currentBatter,
    foldGame,
    presentPlayers,
    spotOf,
    substitutesOf,
    type Game,
    type GamePlayer,
    type Side,
    type SideState,
    type Situation,
} from '@rosinbook/shared/game';

const isOnBase = (now: Situation, id: string): boolean => now.runners.some(({ playerId }) => playerId === id);
const isIdentified = ({ name, number }: GamePlayer): boolean => name !== undefined || number !== undefined;

export const wasReplaced = (side: SideState, id: string): boolean => side.order.some(({ earlier }) => earlier.includes(id));

/** Who can take a spot in the order. A nameless opponent is offered only to go back in. */
export function freeSubstitutes(now: Situation, side: Side): GamePlayer[] {
    return substitutesOf(now[side]).filter(
        (player) => !isOnBase(now, player.id) && (isIdentified(player) || wasReplaced(now[side], player.id))
    );
}

/** The batting side's latest batter to be put out, whom most leagues make the courtesy runner. */
export function lastBatterOut(game: Game): string | undefined {
    const { now, steps } = foldGame(game);
    return steps.findLast(({ play }) => play?.side === now.batting && play.moves.some((move) => !move.runner && move.out))?.play
        ?.batterId;
}

/** Anyone not on base or at bat: the last out, then the bench, then the order. */
export function courtesyRunners(game: Game): GamePlayer[] {
    const { now } = foldGame(game);
    const [side, lastOut] = [now[now.batting], lastBatterOut(game)];
    const rank = ({ id }: GamePlayer): number => (id === lastOut ? 0 : 1 + Number(spotOf(side, id) !== undefined));
    return presentPlayers(side)
        .filter((player) => isIdentified(player) || spotOf(side, player.id))
        .filter(({ id }) => !isOnBase(now, id) && id !== currentBatter(now)?.playerId)
        .sort((one, other) => rank(one) - rank(other));
}

/** Opponents whom the scorer could recognise on the mound: earlier pitchers, and anyone with a name or number. */
export function knownRelievers(them: SideState): GamePlayer[] {
    return presentPlayers(them).filter(
        (player) => player.id !== them.field.P && (isIdentified(player) || player.id in them.pitches)
    );
}
