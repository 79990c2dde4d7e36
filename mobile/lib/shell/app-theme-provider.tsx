import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useServices } from "@/lib/contexts/services-context";
import { ThemeContext } from "@/lib/contexts/theme-context";
import { useSettings } from "@/lib/store/use-settings";
import { createTheme } from "@/lib/theme/theme";

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { themePreference, textScale } = useSettings();
  const { setNativeColorScheme } = useServices();
  const systemScheme = useColorScheme();
  const isDark = (themePreference === "system" ? systemScheme : themePreference) === "dark";
  const theme = useMemo(
    () => createTheme(isDark ? "dark" : "light", textScale),
    [isDark, textScale],
  );
  const pageColor = theme.colors.page;

  // The navigator and the native root view show their own background during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: pageColor } };
  }, [isDark, pageColor]);
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(pageColor);
  }, [pageColor]);

  useEffect(() => {
    setNativeColorScheme(themePreference === "system" ? "unspecified" : themePreference);
  }, [themePreference, setNativeColorScheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
