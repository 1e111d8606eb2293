import {
    configureStore,
    type Middleware,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { changesBetween } from './persistence/changes';
import { Repository } from './persistence/repository';
import { storageStatusChanged } from './persistence/storageSlice';
import { WriteQueue } from './persistence/writeQueue';
import { recordsLoaded } from './records';
import { rootReducer, type RootState } from './rootReducer';

interface ThunkTools {
    services: Services;
    repository: Repository;
    writeQueue: WriteQueue;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkTools, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
    const repository = new Repository(services.storage);
    const writeQueue = new WriteQueue(
        (change) => repository.save(change),
        (writesFailing) => {
            if (writesFailing !== store.getState().storage.writesFailing) store.dispatch(storageStatusChanged({ writesFailing }));
        }
    );

    const persist: Middleware<object, RootState> =
        ({ getState }) =>
        (next) =>
        (action) => {
            const before = getState();
            try {
                return next(action);
            } finally {
                // Even if a subscriber threw: the state has changed, so the device must follow.
                if (!recordsLoaded.match(action)) writeQueue.add(changesBetween(before, getState()));
            }
        };

    const store: AppStore = configureStore({
        reducer: rootReducer,
        // The two development checks walk every stored season on every tap.
        middleware: (defaults) =>
            defaults({
                thunk: { extraArgument: { services, repository, writeQueue } },
                immutableCheck: false,
                serializableCheck: false,
            }).concat(persist),
    });
    return store;
}
