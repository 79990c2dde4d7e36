import { createContext, useSyncExternalStore } from "react";
import { useSelector } from "react-redux";
import { useRequiredContext } from "@/lib/contexts/use-required-context";
import type { DeviceState } from "./device-store";
import type { SessionManager } from "./session-manager";
import type { UserSession } from "./user-session";
import type { UserState } from "./user-slices";

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, "SessionManagerContext");
}

export function useDeviceState<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  const { deviceStore } = useSessionManager();
  return useSyncExternalStore(
    (listener) => deviceStore.subscribe(listener),
    () => deviceStore.getState()[key],
  );
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, "UserSessionContext");
}

export const useUserSelector = useSelector.withTypes<UserState>();
