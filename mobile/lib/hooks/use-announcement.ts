import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak each new `message`. iOS ignores `aria-live`, as does `Text` on Android. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
