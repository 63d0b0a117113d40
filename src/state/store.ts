import {
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { Day } from '../rules/days';
import { storageKey } from './storage/format';
import { GuardedKey, type KeyValueStorage } from './storage/GuardedKey';
import { persistSlice, type StoredSlice } from './storage/persistSlice';
import { keyReported, type StorageHealth, storageHealthSlice } from './storageHealth';
import { STORED_SLICE_NAMES, storedSlices, type StoredState } from './storedSlices';
import { todaySlice } from './today';

export interface RootState extends StoredState {
  readonly today: Day;
  readonly storageHealth: StorageHealth;
}

export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;

export interface AppStore extends Store<RootState> {
  readonly dispatch: AppDispatch;
  /** Writes whatever is waiting, now. */
  flush(): Promise<void>;
}

/** Makes the store and starts to read every key. */
export function openStore(storage: KeyValueStorage): AppStore {
  const stored = STORED_SLICE_NAMES.map((name) => {
    const slice = storedSlices[name] as unknown as StoredSlice<object>;
    const key = new GuardedKey(storage, storageKey(name), slice, (event) =>
      store.dispatch(keyReported({ name, event })),
    );
    return { name, key, reducer: persistSlice(name, slice, key) };
  });
  const storedReducers = Object.fromEntries(
    stored.map(({ name, reducer }) => [name, reducer]),
  ) as unknown as {
    [Name in keyof StoredState]: Reducer<StoredState[Name]>;
  };

  const store = configureStore({
    reducer: { ...storedReducers, today: todaySlice.reducer, storageHealth: storageHealthSlice.reducer },
    // These development checks walk the whole history on every tap.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const persistor = persistStore(store);

  return {
    ...store,
    flush: async () => {
      await Promise.all([persistor.flush(), ...stored.map(({ key }) => key.flush())]);
    },
  };
}
