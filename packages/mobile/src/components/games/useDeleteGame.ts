import type { Game } from '@rosinbook/shared/game';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { gameDeleted, gameSaved } from '../../state/games/gamesSlice';
import { useAppDispatch } from '../../state/hooks';

/** Deletes the game, returns to the list and offers Undo. */
export function useDeleteGame(game: Game): () => void {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();
    return () => {
        router.dismissTo('/games');
        dispatch(gameDeleted(game.id));
        showSnack({ message: t('games.deleted', { opponent: game.opponent }), onUndo: () => dispatch(gameSaved(game)) });
    };
}
