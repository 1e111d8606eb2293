import type { Game, JournalEvent } from '@rosinbook/shared/game';
import { recordInGame } from '../../state/games/thunks';
import { useAppDispatch } from '../../state/hooks';

export function useRecord({ id }: Pick<Game, 'id'>): (event: JournalEvent | undefined) => void {
    const dispatch = useAppDispatch();
    return (event) => {
        if (event) dispatch(recordInGame(id, event));
    };
}
