import type { Reducer, Store } from "@reduxjs/toolkit";
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from "redux-persist";
import type { RecordStore } from "./record-store";

export type SlicePersistence = {
  /** Reads the slice's record and returns its persisting reducer. Rejects if it is unreadable. */
  loadSlice: <State>(slice: { name: string; reducer: Reducer<State> }) => Promise<Reducer<State>>;
  /** Resolves once the loaded slices are rehydrated. */
  start: (store: Store, onWriteError?: () => void) => Promise<void>;
  /** Writes every pending change. Rejects if the state of slice `name` did not reach storage. */
  flush: (name?: string) => Promise<void>;
};

/** Connects redux-persist to a record store, with one record for each slice. */
export function createSlicePersistence(records: RecordStore): SlicePersistence {
  const lastWrites = new Map<string, Promise<void>>();
  let persistor: Persistor | undefined;
  let reportWriteError: (() => void) | undefined;

  const storage = {
    getItem: (key: string) => records.readRecord<string>(key),
    removeItem: (key: string) => records.removeRecords([key]),
    // redux-persist swallows write errors, so `flush` takes the outcome from `lastWrites`.
    setItem: (key: string, value: string) => {
      const write = records.writeRecords([[key, value]]);
      lastWrites.set(key, write);
      return write.catch(() => reportWriteError?.());
    },
  };

  return {
    async loadSlice<State>(slice: { name: string; reducer: Reducer<State> }) {
      const config: PersistConfig<State> = { key: slice.name, keyPrefix: "", storage, timeout: 0 };
      // After a failed read of its own, redux-persist would overwrite the record with empty state.
      const storedState = (await getStoredState(config)) as PersistedState;
      const reducer = persistReducer(
        { ...config, getStoredState: () => Promise.resolve(storedState) },
        slice.reducer,
      );
      return reducer as unknown as Reducer<State>;
    },
    start: (store, onWriteError) =>
      new Promise((resolve) => {
        reportWriteError = onWriteError;
        persistor = persistStore(store, null, resolve);
      }),
    async flush(name) {
      await persistor?.flush();
      if (name !== undefined) await lastWrites.get(name);
    },
  };
}
