import type { Situation } from '../fold/situation';
import { type Move, PLATE, type PlateResult, type PlayEvent } from '../model/events';
import { usualPlay } from './defaultPlays';
import { destinationOf } from './moveRunner';

/** `play` is the result of a tap, which switches a selected variant off again. */
export type Variant = (now: Situation, play: PlayEvent) => { selected: boolean; play: PlayEvent } | undefined;

export const sameFates = (a: PlayEvent, b: PlayEvent): boolean =>
    a.moves.map(destinationOf).join() === b.moves.map(destinationOf).join();
export const mapRunners = (play: PlayEvent, change: (move: Move) => Move): Move[] =>
    play.moves.map((move) => (move.from === PLATE ? move : change(move)));

/** Another result by the same batter against the same pitcher, with its usual moves. */
export function insteadOf(now: Situation, { side, batterId, spot, pitcherId }: PlayEvent, type: PlateResult): PlayEvent {
    return { ...usualPlay(now, type), side, batterId, spot, pitcherId };
}
