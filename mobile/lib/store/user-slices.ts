import type { Account } from "@chiosa/contract";
import { createAction, createSlice, type PayloadAction, type Store } from "@reduxjs/toolkit";
import type { Mutation, RefusedMutation } from "../sync/mutation";
import type { CatalogEntry } from "./catalog-entry";

/** The passages with these ids no longer exist: each slice drops what it holds of them. */
export const removePassages = createAction<string[]>("removePassages");

export const accountSlice = createSlice({
  name: "account",
  initialState: { value: null as Account | null },
  reducers: {
    setAccount(state, { payload }: PayloadAction<Account>) {
      state.value = payload;
    },
  },
});

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: { pending: [] as Mutation[], refused: [] as RefusedMutation[] },
  reducers: {
    addMutation(state, { payload }: PayloadAction<Mutation>) {
      state.pending.push(payload);
    },
    removeMutation(state, { payload: mutationId }: PayloadAction<string>) {
      state.pending = state.pending.filter(({ id }) => id !== mutationId);
    },
    refuseMutation(state, { payload }: PayloadAction<RefusedMutation>) {
      state.pending = state.pending.filter(({ id }) => id !== payload.mutation.id);
      state.refused.push(payload);
    },
    dismissRefusal(state, { payload: mutationId }: PayloadAction<string>) {
      state.refused = state.refused.filter(({ mutation }) => mutation.id !== mutationId);
    },
  },
});

type FormDraftsState = { values: Record<string, unknown> };

export const formDraftsSlice = createSlice({
  name: "form-drafts",
  initialState: (): FormDraftsState => ({ values: {} }),
  reducers: {
    setDraft(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state.values[payload.key] = payload.value;
    },
    clearDraft(state, { payload: key }: PayloadAction<string>) {
      delete state.values[key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(removePassages, (state, { payload: passageIds }) => {
      for (const key of Object.keys(state.values)) {
        if (passageIds.some((id) => key.startsWith(id))) delete state.values[key];
      }
    }),
});

/** By passage id. This data belongs to one device and is never synced. */
type LocalState = { readingPositions: Record<string, number>; photos: Record<string, string[]> };

export const localSlice = createSlice({
  name: "local",
  initialState: (): LocalState => ({ readingPositions: {}, photos: {} }),
  reducers: {
    setReadingPosition(state, { payload }: PayloadAction<{ id: string; sentenceIndex: number }>) {
      state.readingPositions[payload.id] = payload.sentenceIndex;
    },
    setPhotos(state, { payload }: PayloadAction<{ id: string; fileNames: string[] }>) {
      state.photos[payload.id] = payload.fileNames;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(removePassages, (state, { payload: passageIds }) => {
      for (const id of passageIds) {
        delete state.readingPositions[id];
        delete state.photos[id];
      }
    }),
});

/** How far the change feed has been read, and whether that was its end. */
export type FeedCursor = { revision: number; isComplete: boolean };
export const INITIAL_FEED_CURSOR: FeedCursor = { revision: 0, isComplete: false };

/** The server's state as last seen. */
export type Catalog = { entries: Record<string, CatalogEntry>; feed: FeedCursor };

export const catalogSlice = createSlice({
  name: "catalog",
  initialState: (): Catalog => ({ entries: {}, feed: INITIAL_FEED_CURSOR }),
  reducers: { setCatalog: (_, { payload }: PayloadAction<Catalog>) => payload },
});

export type SyncStatus = {
  /** The operating system's hint. False in airplane mode. */
  hasNetwork: boolean;
  /** Why the last sync cycle or background write failed. */
  failure: "unreachable" | "server" | "storage" | null;
  /** The server's Italian explanation, while it defers a mutation of the outbox. */
  deferralMessage: string | null;
};

export const syncStatusSlice = createSlice({
  name: "sync-status",
  initialState: (): SyncStatus => ({ hasNetwork: true, failure: null, deferralMessage: null }),
  reducers: {
    updateSyncStatus(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
  },
});

export const USER_REDUCERS = {
  account: accountSlice.reducer,
  outbox: outboxSlice.reducer,
  formDrafts: formDraftsSlice.reducer,
  local: localSlice.reducer,
  catalog: catalogSlice.reducer,
  syncStatus: syncStatusSlice.reducer,
};

export type UserState = {
  [Name in keyof typeof USER_REDUCERS]: ReturnType<(typeof USER_REDUCERS)[Name]>;
};
export type UserStore = Store<UserState>;
