import { useSyncExternalStore, type ReactElement } from 'react';
import type { Broadcast } from '../broadcast/tuneIn';
import { GamePage } from './GamePage';
import { NoGame } from './NoGame';

export function App({ broadcast }: { broadcast: Broadcast }): ReactElement {
    const watched = useSyncExternalStore(broadcast.subscribe, broadcast.read);
    const { game, connection } = watched;
    if (game) return <GamePage watched={{ ...watched, game }} onCheer={broadcast.cheer} />;
    return <NoGame reason={connection === 'open' ? 'connecting' : connection} />;
}
