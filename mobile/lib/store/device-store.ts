import { configureStore, createSlice, type PayloadAction, type Store } from "@reduxjs/toolkit";
import type { StorageProblem } from "./storage-error";
import type { SignOutReason } from "./user-session";

export type Settings = { themePreference: "system" | "light" | "dark"; textScale: number };

export const settingsSlice = createSlice({
  name: "settings",
  initialState: (): Settings => ({ themePreference: "system", textScale: 1 }),
  reducers: {
    updateSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export type SessionState = {
  status: "loading" | "signed_out" | "signed_in" | "storage_error";
  signOutReason: SignOutReason | null;
  /** Set while `status` is `storage_error`. */
  storageProblem: StorageProblem | null;
};

const INITIAL_SESSION: SessionState = {
  status: "loading",
  signOutReason: null,
  storageProblem: null,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState: INITIAL_SESSION,
  reducers: {
    setSessionState: (_, { payload }: PayloadAction<Partial<SessionState>>) => ({
      ...INITIAL_SESSION,
      ...payload,
    }),
  },
});

export type DeviceState = { settings: Settings; session: SessionState };

export const DEVICE_REDUCERS = { settings: settingsSlice.reducer, session: sessionSlice.reducer };

/** The state that outlives an account. `settings` starts persisting once storage is open. */
export function createDeviceStore(): Store<DeviceState> {
  return configureStore({
    reducer: DEVICE_REDUCERS,
    // redux-persist's actions hold functions.
    middleware: (getDefaults) => getDefaults({ serializableCheck: false }),
  });
}
