import { getResumptions, type Game } from '@rosinbook/shared/game';
import { dayOf, type Day } from '@rosinbook/shared/time';

/** The day on which the game's next pitch counts. */
export const playingDay = (game: Game): Day => getResumptions(game).at(-1)?.day ?? dayOf(game.date);
