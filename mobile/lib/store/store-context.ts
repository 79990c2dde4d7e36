import { createContext, useContext, useSyncExternalStore } from "react";
import { useSelector } from "react-redux";
import type { DeviceState } from "./device-store";
import type { SessionManager } from "./session-manager";
import type { UserSession } from "./user-session";
import type { UserState } from "./user-slices";

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionManagerContext);
  if (!manager) throw new Error("useSessionManager was called outside StoreProvider");
  return manager;
}

export function useDeviceState<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  const { deviceStore } = useSessionManager();
  return useSyncExternalStore(
    (listener) => deviceStore.subscribe(listener),
    () => deviceStore.getState()[key],
  );
}

export function useUserSession(): UserSession {
  const session = useContext(UserSessionContext);
  if (!session) throw new Error('useUserSession was called before status "signed_in"');
  return session;
}

export const useUserSelector = useSelector.withTypes<UserState>();
