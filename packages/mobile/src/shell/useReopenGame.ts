import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { selectGameInProgress } from '../state/games/selectors';
import { useAppStore } from '../state/hooks';
import { settingsChanged } from '../state/settings/settingsSlice';
import type { AppStore } from '../state/store';

// Once a launch, not once a mount: recovering from a crash must not lead straight back to it.
const launched = new WeakSet<AppStore>();

/** On launch, pushes the game in progress above the tabs. A link to another screen wins. */
export function useReopenGame(): void {
    const store = useAppStore();
    const pathname = usePathname();

    useEffect(() => {
        if (launched.has(store)) return;
        launched.add(store);
        const game = selectGameInProgress(store.getState());
        if (!game || pathname !== '/') return;
        store.dispatch(settingsChanged({ activeTeamId: game.teamId }));
        router.push(`/game/${game.id}/live`);
    }, [pathname, store]);
}
