import {
    foldGame,
    recordEvent,
    resumeGameOn,
    START_GAME,
    type Game,
    type JournalEvent,
    type Situation,
} from '@rosinbook/shared/game';
import { toDay } from '@rosinbook/shared/time';
import type { AppThunk } from '../store';
import { gameSaved } from './gamesSlice';
import { playingDay } from './playingDay';

/** Gives `undefined` to record nothing. */
export type BuildEvent = (now: Situation, game: Game) => JournalEvent | undefined;

/** Works on the store's game, not a rendered one, so that taps faster than the screen all count. */
export const changeGame =
    (gameId: string, change: (game: Game) => Game): AppThunk =>
    (dispatch, getState) => {
        const game = getState().games.records[gameId];
        const changed = game && change(game);
        if (changed && changed !== game) dispatch(gameSaved(changed));
    };

export const recordInGame = (gameId: string, source: JournalEvent | BuildEvent): AppThunk =>
    changeGame(gameId, (game) => {
        const event = typeof source === 'function' ? source(foldGame(game).now, game) : source;
        return event ? recordEvent(game, event) : game;
    });

/** Starts, resumes or reopens. Only a suspended game goes on today: a reopened one is being corrected. */
export const continueGame = (gameId: string): AppThunk =>
    recordInGame(gameId, (_now, game) => {
        if (game.state === 'inProgress') return undefined;
        const today = toDay(new Date());
        return game.state === 'suspended' && today > playingDay(game) ? resumeGameOn(today) : START_GAME;
    });
