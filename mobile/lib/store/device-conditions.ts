import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { DeviceConditions } from "./session-manager";

/** `isInternetReachable` is ignored: the server may be on the local network. */
function toConditions({ isConnected }: NetworkState): Partial<DeviceConditions> {
  return { hasNetwork: isConnected !== false };
}

/** The state is only a hint, so a failed read changes nothing. */
export async function readDeviceConditions(): Promise<Partial<DeviceConditions>> {
  try {
    return toConditions(await getNetworkStateAsync());
  } catch {
    return {};
  }
}

/** Returns the function that stops watching. */
export function watchDeviceConditions(
  onChange: (conditions: Partial<DeviceConditions>) => void,
): () => void {
  const networkSubscription = addNetworkStateListener((state) => onChange(toConditions(state)));
  const appSubscription = AppState.addEventListener("change", (state) => {
    onChange({ isForeground: state !== "background" });
    // A suspended app receives no network events.
    if (state === "active") void readDeviceConditions().then(onChange);
  });
  return () => {
    networkSubscription.remove();
    appSubscription.remove();
  };
}
