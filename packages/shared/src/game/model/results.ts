import { HOME, type Move, PLATE, type PlayEvent } from './events';

const HIT_BASES: Partial<Record<PlayEvent['type'], number>> = { '1B': 1, '2B': 2, '3B': 3, HR: 4 };

type Typed = Pick<PlayEvent, 'type'>;

/** 0 for anything but a hit. */
export const hitBases = ({ type }: Typed): number => HIT_BASES[type] ?? 0;
export const isWalk = ({ type }: Typed): boolean => type === 'BB' || type === 'IBB';
/** The batter is given first base. */
export const isAward = (play: Typed): boolean => isWalk(play) || play.type === 'HBP' || play.type === 'CI';
export const isSacrificeFly = (play: PlayEvent): boolean => play.type === 'SF' || play.sacrifice === 'fly';
export const isSacrificeBunt = (play: PlayEvent): boolean => play.type === 'SH' || play.sacrifice === 'bunt';
export const isAtBat = (play: PlayEvent): boolean =>
    play.type !== 'RUNNERS' && !isAward(play) && !isSacrificeFly(play) && !isSacrificeBunt(play);
export const isCaught = (play: PlayEvent): boolean =>
    play.type === 'SF' || (play.type === 'OUT' && (play.batted === 'fly' || play.batted === 'line'));

export const scores = (move: Move): boolean => move.to === HOME && !move.out;
export const advances = (move: Move): boolean => move.to > move.from && !move.out;
export const batterMove = (play: PlayEvent): Move | undefined => play.moves.find((move) => move.from === PLATE);
export const outsOn = (play: PlayEvent): number => play.moves.filter((move) => move.out).length;
export const errorsOn = (play: PlayEvent): number => play.errors?.length ?? 0;

/** A batter with a hit has reached first, even if he is then tagged there. */
export const isOutBeforeFirst = (play: PlayEvent, move: Move): boolean =>
    move.from === PLATE && Boolean(move.out) && move.to === 1 && hitBases(play) === 0;
