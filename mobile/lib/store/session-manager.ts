import type { Session } from "@chiosa/contract";
import { combineReducers, type Store } from "@reduxjs/toolkit";
import { hasErrorCode } from "../services/api";
import {
  createDeviceStore,
  DEVICE_REDUCERS,
  sessionSlice,
  settingsSlice,
  type DeviceState,
  type SessionState,
} from "./device-store";
import { upgradeFormat } from "./format-version";
import { openRecordStore, removeKeysWithPrefix } from "./record-store";
import { createSlicePersistence, type SlicePersistence } from "./slice-persistence";
import { StorageError } from "./storage-error";
import { ACTIVE_USER_KEY, DEVICE_PREFIX, getUserPrefix } from "./storage-keys";
import { createTaskQueue } from "./task-queue";
import {
  openUserSession,
  type SignOutReason,
  type StoreDependencies,
  type UserSession,
} from "./user-session";
import { accountSlice, syncStatusSlice } from "./user-slices";

export type DeviceConditions = { hasNetwork: boolean; isForeground: boolean };

/** Opens the device store and moves between accounts, one transition at a time. */
export type SessionManager = {
  deviceStore: Store<DeviceState>;
  /** The latest session. It stays, closed, after it ends, so that its screens can unmount. */
  getUserSession: () => UserSession | null;
  /**
   * Opens the store and resumes the stored session. It waits for `initialConditions`, so a start
   * in airplane mode sends nothing. Never rejects; after `storage_error`, call it again to retry.
   */
  open: (initialConditions?: Promise<Partial<DeviceConditions>>) => Promise<void>;
  close: () => Promise<void>;
  setConditions: (conditions: Partial<DeviceConditions>) => void;
  startSession: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
};

export function createSessionManager(dependencies: StoreDependencies): SessionManager {
  const { storage, tokenStore, photoStore, queryClient } = dependencies;
  const deviceStore = createDeviceStore();
  const enqueue = createTaskQueue();
  const conditions: DeviceConditions = { hasNetwork: true, isForeground: true };
  let settingsPersistence: SlicePersistence | null = null;
  let latestSession: UserSession | null = null;
  let activeSession: UserSession | null = null;

  function setSessionState(state: Partial<SessionState>): void {
    deviceStore.dispatch(sessionSlice.actions.setSessionState(state));
  }

  function reportStorageError(error: unknown): void {
    const storageProblem = error instanceof StorageError ? error.problem : "unreadable";
    setSessionState({ status: "storage_error", storageProblem });
  }

  function setConditions(patch: Partial<DeviceConditions>): void {
    const { hasNetwork, isForeground } = Object.assign(conditions, patch);
    activeSession?.store.dispatch(syncStatusSlice.actions.updateSyncStatus({ hasNetwork }));
    if (hasNetwork && isForeground) activeSession?.engine.resume();
    else activeSession?.engine.pause();
    // redux-persist writes on a timer, and timers stop in the background.
    if (!isForeground) void activeSession?.persistence.flush();
  }

  async function loadSettings(): Promise<SlicePersistence> {
    const persistence = createSlicePersistence(await openRecordStore(storage, DEVICE_PREFIX));
    const settings = await persistence.loadSlice(settingsSlice);
    deviceStore.replaceReducer(combineReducers({ ...DEVICE_REDUCERS, settings }));
    await persistence.start(deviceStore);
    return persistence;
  }

  function loadSession(userId: string, token: string): Promise<UserSession> {
    const onUnauthorized = (reason: SignOutReason): void => {
      enqueue(() => endSession(userId, reason)).catch(reportStorageError);
    };
    return openUserSession(dependencies, { userId, token, onUnauthorized });
  }

  function activateSession(session: UserSession): void {
    latestSession = activeSession = session;
    setConditions({});
    setSessionState({ status: "signed_in" });
  }

  async function closeSession(): Promise<void> {
    const session = activeSession;
    activeSession = null;
    await session?.close();
  }

  /**
   * An expired session keeps its data. Otherwise the records go first and the token last, so
   * `open` recognizes an interrupted wipe by a token without an account, and completes it.
   */
  async function endSession(userId: string, signOutReason: SignOutReason | null): Promise<void> {
    const isActiveUser = (await storage.getItem(ACTIVE_USER_KEY)) === userId;
    if (isActiveUser) await closeSession();
    if (signOutReason !== "expired") {
      await removeKeysWithPrefix(storage, getUserPrefix(userId));
      await photoStore.deleteAllPhotos(userId);
    }
    if (!isActiveUser) return;
    await tokenStore.clearToken();
    await storage.removeItem(ACTIVE_USER_KEY);
    setSessionState({ status: "signed_out", signOutReason });
    queryClient.removeQueries();
  }

  async function openStore(): Promise<void> {
    await closeSession();
    await upgradeFormat(storage);
    // Unreadable settings must not lock the library: the defaults then apply, and are not written.
    settingsPersistence ??= await loadSettings().catch(() => null);
    const [userId, token] = await Promise.all([
      storage.getItem(ACTIVE_USER_KEY),
      tokenStore.getToken(),
    ]);
    if (userId === null || token === null) {
      // The iOS keychain keeps the token when the app is uninstalled.
      if (token !== null) await tokenStore.clearToken();
      return setSessionState({ status: "signed_out" });
    }
    const session = await loadSession(userId, token);
    if (session.store.getState().account.value) return activateSession(session);
    await session.close();
    await endSession(userId, null);
  }

  async function startSession({ token, account }: Session): Promise<void> {
    if (activeSession) setSessionState({ status: "signed_out" });
    await closeSession();
    await upgradeFormat(storage);
    // In this order, an interruption never pairs one account's token with another's data.
    await tokenStore.clearToken();
    const session = await loadSession(account.id, token);
    try {
      session.setAccount(account);
      await session.persistence.flush(accountSlice.name);
      await storage.setItem(ACTIVE_USER_KEY, account.id);
      await tokenStore.setToken(token);
    } catch (error) {
      await session.close();
      throw error;
    }
    activateSession(session);
  }

  async function signOut(): Promise<void> {
    // Signing out works offline too: the token then expires on the server by itself.
    activeSession?.api.signOut().catch(() => undefined);
    const userId = await storage.getItem(ACTIVE_USER_KEY);
    if (userId !== null) await endSession(userId, null);
  }

  async function deleteAccount(): Promise<void> {
    if (!activeSession) return;
    const { api, userId } = activeSession;
    await api.deleteAccount().catch((error: unknown) => {
      if (!hasErrorCode(error, "account_deleted")) throw error;
    });
    await endSession(userId, "deleted");
  }

  return {
    deviceStore,
    getUserSession: () => latestSession,
    setConditions,
    open: (initialConditions) =>
      enqueue(async () => {
        setConditions((await initialConditions) ?? {});
        await openStore();
      }).catch(reportStorageError),
    close: () =>
      enqueue(async () => {
        await Promise.all([closeSession(), settingsPersistence?.flush()]);
        queryClient.clear();
      }),
    startSession: (session) => enqueue(() => startSession(session)),
    signOut: () => enqueue(signOut),
    deleteAccount: () => enqueue(deleteAccount),
  };
}
