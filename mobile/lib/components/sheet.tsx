import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import { useEffect, useId, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/lib/contexts/theme-context";
import { useHardwareBack } from "@/lib/hooks/use-hardware-back";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "@/lib/theme/theme";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { useSheetRegistration } from "./sheet-host";

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  // A shadow is invisible on dark cards, so there the border alone sets the sheet apart.
  const borderColor = colorScheme === "dark" ? colors.outline : colors.hairline;
  return (
    <View style={[style, styles.background, { backgroundColor: colors.surface, borderColor }]} />
  );
}

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.outline }]} />
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("cancel")}
      accessibilityHint=""
    />
  );
}

/** The look of every bottom sheet. By default the library makes a sheet one element with an English name. */
export const SHEET_APPEARANCE = {
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
} as const;

type Props = PropsWithChildren<{ title: string; onClose: () => void }>;

/** A modal bottom sheet as tall as its content, open while it is mounted. It renders at the app's root. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const portalName = useId();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useHardwareBack(onClose);
  useSheetRegistration();
  // An open keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal name={portalName}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        // React Native's `View` does not pass `aria-modal` to iOS.
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          {...SHEET_APPEARANCE}
          enablePanDownToClose
          topInset={insets.top + SPACING.xxl}
          backdropComponent={SheetBackdrop}
          onClose={onClose}
          style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH.regular) / 2) }}
        >
          <BottomSheetScrollView
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t("close")} onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: { alignItems: "center", paddingVertical: SPACING.sm },
  handleBar: { width: 36, height: 4, borderRadius: RADIUS.pill },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
