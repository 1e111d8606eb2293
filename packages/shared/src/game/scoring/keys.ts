import { foldGame } from '../fold/foldGame';
import { BALLS_FOR_WALK, STRIKES_FOR_OUT } from '../fold/pitchCounts';
import type { Situation } from '../fold/situation';
import type { GameEvent, PlateResult, PlayEvent } from '../model/events';
import type { Scoresheet } from '../model/journal';
import { asEvent, usualPlay } from './defaultPlays';
import { type KeyPress, pressRbi, pressRun } from './runKeys';

export const RESULT_KEYS = {
    single: '1B',
    double: '2B',
    triple: '3B',
    homeRun: 'HR',
    walk: 'BB',
    strikeout: 'K',
    out: 'OUT',
    error: 'E',
} as const satisfies Record<string, PlateResult>;

export type BatterKey = 'ball' | 'strike' | 'foul' | keyof typeof RESULT_KEYS;
export type ScoringKey = BatterKey | 'run' | 'rbi' | 'endHalf';

/** A result by the batter who is up, with the likeliest runner moves. */
export const plateResult = (now: Situation, type: PlateResult): PlayEvent => asEvent(usualPlay(now, type));

export function batterEvent(now: Situation, key: BatterKey): GameEvent {
    const side = now.batting;
    if (key === 'ball') return now.balls + 1 < BALLS_FOR_WALK ? { type: 'BALL', side } : plateResult(now, 'BB');
    if (key === 'strike') return now.strikes + 1 < STRIKES_FOR_OUT ? { type: 'STRIKE', side } : plateResult(now, 'K');
    return key === 'foul' ? { type: 'FOUL', side } : plateResult(now, RESULT_KEYS[key]);
}

export function pressKey(game: Scoresheet, key: ScoringKey): KeyPress {
    const fold = foldGame(game);
    const { now, state } = fold;
    if (state === 'final') return { refusal: 'gameOver' };
    if (key === 'run') return pressRun(fold);
    if (key === 'rbi') return pressRbi(fold);
    if (key === 'endHalf') return { event: { type: 'END_HALF', side: now.batting }, askFirst: !now.begun };
    return { event: batterEvent(now, key) };
}
