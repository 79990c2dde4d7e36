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

/** True when the window is too narrow, at this text size, for full labels and illustrations. */
export function useIsCompact(): boolean {
  return useScaledWidth() < 330;
}
