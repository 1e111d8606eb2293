import type { Services } from '../services/services';
import { storageStatusChanged } from './persistence/storageSlice';
import { loadRecords } from './persistence/thunks';
import { settleTransaction } from './persistence/transaction';
import { removeUnusedPhotos } from './players/thunks';
import { createAppStore, type AppStore } from './store';

/** A store that holds what the device holds, and keeps the device up to date. */
export async function launch(services: Services): Promise<AppStore> {
    const store = createAppStore(services);
    store.dispatch(storageStatusChanged({ restoreUndone: await settleTransaction(services.storage) }));
    await store.dispatch(loadRecords());
    // Only tidying: a failure here must not keep the app from opening.
    await store.dispatch(removeUnusedPhotos()).catch(() => undefined);
    services.storage.onTakenOver?.(() => store.dispatch(storageStatusChanged({ takenOver: true })));
    return store;
}
