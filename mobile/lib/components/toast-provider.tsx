import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/lib/contexts/theme-context";
import { ToastContext, type ToastActions } from "@/lib/contexts/toast-context";
import { getErrorMessage } from "@/lib/i18n/error-message";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "@/lib/theme/theme";
import { AppText } from "./app-text";

const TOAST_DURATION_MS = 4500;
/** Clears the tab bar and the actions docked above it. */
const TOAST_BOTTOM_OFFSET = 140;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (message) => setToast({ message }),
      showError: (error) => setToast({ message: getErrorMessage(error) }),
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {/* Always mounted, because it learns the keyboard's height only from keyboard events. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && (
          <View
            role="alert"
            style={[
              styles.toast,
              { backgroundColor: colors.text, marginBottom: insets.bottom + TOAST_BOTTOM_OFFSET },
            ]}
          >
            <AppText style={{ color: colors.page }}>{toast.message}</AppText>
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: SPACING.lg,
    pointerEvents: "none",
  },
  toast: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH.narrow,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.surface,
  },
});
