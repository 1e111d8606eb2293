import { timersOf } from '@rosinbook/shared/protocol';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { useLanguage } from '../../i18n/useLanguage';
import { onWake } from '../../services/broadcast/onWake';
import { useAppStore } from '../hooks';
import { finishSignIn } from './accountThunks';
import { startLiveSharing } from './liveSharing';
import { restoreSession } from './session';

/** Runs live sharing for as long as the app is open, whichever screen is showing. */
export function useLiveSharing(): void {
    const store = useAppStore();
    const { sharing } = useServices();
    const language = useLanguage();

    useEffect(() => {
        if (!sharing) return undefined;
        void store.dispatch(restoreSession());
        const { wake, stop } = startLiveSharing(store, sharing.broadcast, timersOf(globalThis), language);
        const stops = [stop, onWake(wake), sharing.signIn.onProof((proof) => void store.dispatch(finishSignIn(proof, language)))];
        return () => stops.forEach((each) => each());
    }, [language, sharing, store]);
}
