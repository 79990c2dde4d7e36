import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, useColorScheme } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/lib/components/app-text";
import { ThemeContext } from "@/lib/contexts/theme-context";
import { createTheme, RADIUS, SPACING } from "@/lib/theme/theme";
import { SamplePhotoChooser } from "./sample-photo-chooser";
import { SwitchPanel } from "./switch-panel";

/** A small tab on the top edge, above the app, that opens the switches of the stand-ins. */
export function DevOverlay(): ReactNode {
  const theme = createTheme(useColorScheme() === "dark" ? "dark" : "light", 1);
  const insets = useSafeAreaInsets();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <ThemeContext value={theme}>
      <Pressable
        testID="dev-tab"
        role="button"
        hitSlop={SPACING.md}
        onPress={() => setIsPanelOpen(true)}
        style={[styles.tab, { top: insets.top, backgroundColor: theme.colors.surfaceMuted }]}
      >
        <AppText variant="label" color="textMuted">
          dev
        </AppText>
      </Pressable>
      {isPanelOpen && <SwitchPanel onClose={() => setIsPanelOpen(false)} />}
      <SamplePhotoChooser />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    alignSelf: "center",
    paddingHorizontal: SPACING.md,
    borderBottomLeftRadius: RADIUS.surface,
    borderBottomRightRadius: RADIUS.surface,
  },
});
