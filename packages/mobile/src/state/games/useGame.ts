import type { Game } from '@rosinbook/shared/game';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks';
import { readGames } from '../persistence/thunks';
import { gameRead } from './gamesSlice';

type GameLookup = Game | 'loading' | 'missing' | 'unreadable';

/** A whole game. A final one is read from the device the first time it is asked for. */
export function useGame(id: string): GameLookup {
    const dispatch = useAppDispatch();
    const lookup = useAppSelector(({ games, storage }): GameLookup => {
        const game = games.records[id];
        if (game) return game;
        if (storage.unreadable.some((value) => value.kind === 'game' && value.id === id)) return 'unreadable';
        return id in games.summaries ? 'loading' : 'missing';
    });
    const isLoading = lookup === 'loading';

    useEffect(() => {
        if (isLoading) void dispatch(readGames([id])).then(([game]) => game && dispatch(gameRead(game)));
    }, [dispatch, id, isLoading]);

    return lookup;
}
