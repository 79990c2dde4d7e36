import type { PropsWithChildren, ReactNode, Ref } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/lib/contexts/theme-context";
import { MAX_CONTENT_WIDTH, SPACING } from "@/lib/theme/theme";

type Props = PropsWithChildren<{
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  width?: keyof typeof MAX_CONTENT_WIDTH;
  background?: "page" | "surface";
}>;

/** The frame of every screen: clear of the system bars and the keyboard, centred on a tablet. */
export function Screen({
  isTab,
  width = "regular",
  background = "page",
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.frame,
        {
          backgroundColor: colors[background],
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View
        style={[styles.column, { maxWidth: MAX_CONTENT_WIDTH[width], marginBottom: bottomInset }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen, with the standard gutter and gaps. */
export function ScreenScroll({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%" },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
});
