import { useWindowDimensions } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";

/** The window's width relative to the text: at 200% text size, 720 points count as 360. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useTheme().textScale);
}
