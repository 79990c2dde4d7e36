import { createContext, use } from "react";
import { createTheme, type Theme } from "@/lib/theme/theme";

export const ThemeContext = createContext<Theme>(createTheme("light", 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}
