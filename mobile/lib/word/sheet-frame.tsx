import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/lib/components/icon-button";
import { DisclaimerNotice } from "@/lib/components/notice";
import { SHEET_APPEARANCE } from "@/lib/components/sheet";
import { useTheme } from "@/lib/contexts/theme-context";
import { useFontScale } from "@/lib/hooks/use-font-scale";
import { useHardwareBack } from "@/lib/hooks/use-hardware-back";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "@/lib/theme/theme";
import type { AdjacentSelections, Selection } from "./selection";

/** About half of the window, so the text stays visible. Larger text gets up to 70%. */
export function useSheetHeight(): number {
  const { height } = useWindowDimensions();
  const normalHeight = Math.min(height * 0.56, 520);
  return Math.round(Math.min(normalHeight * useFontScale(), height * 0.7));
}

type Props = PropsWithChildren<{
  kind: "word" | "construction";
  /** The body scrolls back to its top when this changes. */
  contentId: string;
  title: ReactNode;
  adjacent: AdjacentSelections;
  onSelect: (selection: Selection | null) => void;
}>;

/** A bottom sheet without a backdrop: the text above it stays tappable. */
export function SheetFrame({
  kind,
  contentId,
  title,
  adjacent,
  onSelect,
  children,
}: Props): ReactNode {
  const { t } = useTranslation(["word", "common"]);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetHeight = useSheetHeight();
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const closeSheet = useCallback(() => onSelect(null), [onSelect]);
  useHardwareBack(closeSheet);
  const shownContentId = useRef(contentId);
  useEffect(() => {
    // Skipped on mount, where scrolling would force an extra layout.
    if (shownContentId.current === contentId) return;
    shownContentId.current = contentId;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentId]);

  return (
    <BottomSheet
      {...SHEET_APPEARANCE}
      enablePanDownToClose
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      onClose={closeSheet}
      style={{
        marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH.regular) / 2),
        borderRadius: RADIUS.sheet,
        boxShadow: `0 0 24px -8px ${colors.scrim}`,
      }}
    >
      <View role="dialog" aria-label={t("sheetLabel")} style={styles.dialog}>
        <View style={styles.header}>
          <View style={styles.title}>{title}</View>
          <View style={styles.actions}>
            {(["previous", "next"] as const).map((direction) => (
              <IconButton
                key={direction}
                icon={direction}
                label={t(`${direction}.${kind}`)}
                disabled={!adjacent[direction]}
                onPress={() => onSelect(adjacent[direction] ?? null)}
              />
            ))}
            <IconButton icon="close" label={t("common:close")} onPress={closeSheet} />
          </View>
        </View>
        <BottomSheetScrollView ref={scrollRef}>
          <View style={[styles.body, { paddingBottom: insets.bottom + SPACING.lg }]}>
            {children}
            <DisclaimerNotice />
          </View>
        </BottomSheetScrollView>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  header: {
    flexDirection: "row",
    // A long title wraps below the buttons, which then stay under the thumb.
    flexWrap: "wrap-reverse",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  actions: { flexDirection: "row", marginLeft: "auto" },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
