import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While the component's screen is focused, Android's back button calls `onBack` instead of navigating. */
export function useHardwareBack(onBack: () => void): void {
  const isFocused = useIsFocused();
  // The newest subscription is called first, so a render must not subscribe again.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
