import { useWindowDimensions } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";

/** The system's font scale times the app's text size setting. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useTheme().textScale;
}

/** The window's width relative to the text: at 200% text size, 720 points count as 360. */
export function useScaledWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True when a bar of the passage screen has no room for its full labels. */
export function useIsCompact(): boolean {
  return useScaledWidth() < 330;
}
