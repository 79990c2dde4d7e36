import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/lib/contexts/theme-context";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "@/lib/theme/theme";
import { AppText } from "./app-text";

type Props = PropsWithChildren<{ title: string; onClose: () => void }>;

/** Open while it is mounted. */
export function Dialog({ title, onClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        collapsable={false}
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <View
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              marginTop: insets.top + SPACING.lg,
              marginBottom: insets.bottom + SPACING.lg,
            },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The row of buttons at the foot of a dialog. */
export function DialogActions({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
  },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH.narrow,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
