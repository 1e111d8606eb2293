import type { Move, PlayEvent } from '../model/events';
import { isAward, outsOn } from '../model/results';
import { isForced } from './baseRunning';
import type { Situation } from './situation';

export const isGroundDoublePlay = (play: PlayEvent): boolean =>
    (play.type === 'OUT' || play.type === 'FC') && play.batted === 'ground' && outsOn(play) >= 2;

/** Rule 9.04, for a move that scores. */
export function earnsRbi(now: Situation, play: PlayEvent, move: Move): boolean {
    if (move.onError || move.as || play.type === 'RUNNERS' || play.type === 'K' || isGroundDoublePlay(play)) return false;
    if (isAward(play)) return move.from === 3 && isForced(now, 3);
    return play.type !== 'E' || (move.from === 3 && now.outs < 2);
}

export function creditedBatter(rbi: Move['rbi'], batterId: string | undefined): string | undefined {
    if (typeof rbi === 'string') return rbi;
    return rbi ? batterId : undefined;
}
