import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Icon } from "@/lib/components/icon";
import { Sheet } from "@/lib/components/sheet";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { SPACING } from "@/lib/theme/theme";
import type { CapturedPage } from "./captured-page";
import { PageImage } from "./page-image";

/** Of the window's height, so that the first rows of the list show under the photo. */
const PHOTO_HEIGHT_RATIO = 0.5;

type Props = {
  page: CapturedPage;
  onToggleLine: (lineIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function LinePicker({ page, onToggleLine, onRemove, onClose }: Props): ReactNode {
  const { t } = useTranslation("capture");
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <Sheet title={t("photo.chooseLines")} onClose={onClose}>
      <View style={styles.introduction}>
        <AppText variant="caption" color="textMuted">
          {t("photo.linesHint")}
        </AppText>
        <PageImage page={page} maxHeight={height * PHOTO_HEIGHT_RATIO} onLinePress={onToggleLine} />
      </View>
      {page.lines.map((line, index) => (
        <Touchable
          key={index}
          role="checkbox"
          aria-checked={line.isTaken}
          onPress={() => onToggleLine(index)}
          style={[styles.row, { borderColor: colors.hairline }]}
        >
          <Icon
            name={line.isTaken ? "checkboxOn" : "checkboxOff"}
            color={line.isTaken ? colors.accent : colors.outline}
          />
          <AppText
            variant="ancientSmall"
            color={line.isTaken ? "text" : "textMuted"}
            style={styles.lineText}
          >
            {line.text || "…"}
          </AppText>
        </Touchable>
      ))}
      <View style={styles.actions}>
        <Button label={t("editor.done")} onPress={onClose} />
        <Button variant="text" icon="delete" label={t("photo.remove")} onPress={onRemove} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  lineText: { flex: 1 },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
