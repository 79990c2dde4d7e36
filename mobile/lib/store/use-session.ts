import { useCallback } from "react";
import type { SessionState } from "./device-store";
import type { SessionManager } from "./session-manager";
import { useDeviceState, useSessionManager } from "./store-context";

type SessionControls = Pick<SessionManager, "startSession" | "signOut" | "deleteAccount"> & {
  retryStorage: () => void;
};

export function useSession(): SessionState & SessionControls {
  const { open, startSession, signOut, deleteAccount } = useSessionManager();
  const retryStorage = useCallback(() => void open(), [open]);
  return { ...useDeviceState("session"), startSession, signOut, deleteAccount, retryStorage };
}
