import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/lib/contexts/theme-context";
import { ToastContext, type ToastActions } from "@/lib/contexts/toast-context";
import { getErrorMessage } from "@/lib/i18n/error-message";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "@/lib/theme/theme";
import { AppText } from "./app-text";

const TOAST_DURATION_MS = 4500;
/** Under the top bar, where neither the keyboard nor a sheet covers it. */
const TOAST_TOP_OFFSET = 60;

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
      {toast && (
        <View style={[styles.overlay, { top: insets.top + TOAST_TOP_OFFSET }]}>
          <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
            <AppText style={{ color: colors.page }}>{toast.message}</AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: MAX_CONTENT_WIDTH.narrow,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.surface,
  },
});
