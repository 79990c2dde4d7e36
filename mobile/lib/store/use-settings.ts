import { useCallback } from "react";
import { settingsSlice, type Settings } from "./device-store";
import { useDeviceState, useSessionManager } from "./store-context";

export function useSettings(): Settings & { updateSettings: (patch: Partial<Settings>) => void } {
  const { deviceStore } = useSessionManager();
  const { themePreference, textScale } = useDeviceState("settings");
  const updateSettings = useCallback(
    (patch: Partial<Settings>) =>
      void deviceStore.dispatch(settingsSlice.actions.updateSettings(patch)),
    [deviceStore],
  );
  return { themePreference, textScale, updateSettings };
}
