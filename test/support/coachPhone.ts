import { finishSignIn } from '@rosinbook/mobile/src/state/broadcasts/accountThunks';
import { startLiveSharing } from '@rosinbook/mobile/src/state/broadcasts/liveSharing';
import { selectSharing } from '@rosinbook/mobile/src/state/broadcasts/selectors';
import { restoreSession } from '@rosinbook/mobile/src/state/broadcasts/session';
import { goLive } from '@rosinbook/mobile/src/state/broadcasts/thunks';
import { gameRead } from '@rosinbook/mobile/src/state/games/gamesSlice';
import { recordInGame } from '@rosinbook/mobile/src/state/games/thunks';
import { launch } from '@rosinbook/mobile/src/state/launch';
import { readGames } from '@rosinbook/mobile/src/state/persistence/thunks';
import { pressKey } from '@rosinbook/shared/game';
import { foxesGame } from '../../dev/demo/foxesGame';
import { LimitedStorage } from './limitedStorage';
import { fakeSharing } from './sharing';
import { testServices } from './testServices';

export const GAME_ID = 'hawks';

/** Needs Jest's fake timers. */
export const wait = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

/** The app's store, storage and live sharing with no screens: signed in and live, with one spectator. */
export async function livePhone(seed?: number, records = {}) {
    const fake = fakeSharing(seed);
    let services = { ...testServices({ game: [foxesGame()], ...records }), sharing: fake.sharing };
    let store, liveSharing;

    async function start() {
        store = await launch(services);
        await store.dispatch(restoreSession());
        liveSharing = startLiveSharing(store, fake.api.service, fake.timers, 'en');
    }

    const phone = {
        ...fake,
        state: () => store.getState(),
        storage: () => services.storage,
        dispatch: (action) => store.dispatch(action),
        pill: () => selectSharing(store.getState(), GAME_ID),
        record: () => store.getState().broadcasts.records[GAME_ID],
        signIn: () => void store.dispatch(finishSignIn({ idToken: 'any', secret: 'any' }, 'en')),
        goLive: () => void store.dispatch(goLive(GAME_ID, 'en')),
        enter: (event) => store.dispatch(recordInGame(GAME_ID, event)),
        press: (...keys) => keys.forEach((key) => phone.enter((_now, game) => pressKey(game, key).event)),
        async openGame() {
            const [game] = await store.dispatch(readGames([GAME_ID]));
            store.dispatch(gameRead(game));
            return game;
        },
        /** Whatever has not reached the device by this instant is lost. */
        async forceQuit() {
            services = { ...services, storage: new LimitedStorage(services.storage.values) };
            liveSharing.stop();
            await start();
        },
    };

    await start();
    phone.signIn();
    await wait();
    phone.goLive();
    await wait();
    const spectator = fake.watch(phone.record().broadcastId);
    await wait();
    return { phone, spectator };
}
