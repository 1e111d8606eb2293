import { wearerOf, type Player } from '@rosinbook/shared/roster';
import type { AppThunk } from '../store';
import { playerSaved } from './playersSlice';
import { selectRoster } from './selectors';

/** Undoes a removal. If the number has been given away since, the player waits among the archived for a new one. */
export const bringBack =
    (player: Player): AppThunk =>
    (dispatch, getState) => {
        const wearer = wearerOf(player.number, selectRoster(getState(), player.teamId));
        dispatch(playerSaved({ ...player, archived: wearer !== undefined && wearer.id !== player.id }));
    };

/** Removed and replaced photos stay until the next launch, so that Undo and Discard need not bring one back. */
export const removeUnusedPhotos =
    (): AppThunk<Promise<void>> =>
    async (_dispatch, getState, { services: { photos } }) => {
        const names = await photos.names();
        const { players, storage } = getState();
        if (storage.unreadable.some(({ kind }) => kind === 'player')) return;
        const used = new Set(Object.values(players.records).map(({ photo }) => photo));
        await Promise.all(names.filter((name) => !used.has(name)).map((name) => photos.remove(name)));
    };
