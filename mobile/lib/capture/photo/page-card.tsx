import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { ProvenanceBadge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { ConfirmDialog } from "@/lib/components/confirm-dialog";
import { Icon } from "@/lib/components/icon";
import { Notice } from "@/lib/components/notice";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { SPACING } from "@/lib/theme/theme";
import type { CapturedPage } from "./captured-page";
import { LinePicker } from "./line-picker";
import { PageImage } from "./page-image";

const THUMBNAIL_SIZE = 88;

type Props = {
  page: CapturedPage;
  onToggleLine: (lineIndex: number) => void;
  onRetake: () => void;
  onRemove: () => void;
};

/** One photo of the passage. It opens the picker of its lines. */
export function PageCard({ page, onToggleLine, onRetake, onRemove }: Props): ReactNode {
  const { t } = useTranslation("capture");
  const { colors } = useTheme();
  const [overlay, setOverlay] = useState<"lines" | "removal" | null>(null);
  const takenCount = page.lines.filter((line) => line.isTaken).length;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => setOverlay("lines")} style={styles.summary}>
        <View style={styles.thumbnail}>
          <PageImage page={page} maxHeight={THUMBNAIL_SIZE} />
        </View>
        <View style={styles.texts}>
          <ProvenanceBadge provenance="recognized" />
          <AppText variant="bodyStrong">
            {t("photo.takenLines", { count: takenCount, total: page.lines.length })}
          </AppText>
          <AppText variant="captionStrong" color="accent">
            {t("photo.chooseLines")}
          </AppText>
        </View>
        <Icon name="next" color={colors.textMuted} />
      </Touchable>
      {page.isBlurred && (
        <Notice tone="warning" message={t("photo.blurred")}>
          <Button variant="secondary" label={t(`retake.${page.source}`)} onPress={onRetake} />
        </Notice>
      )}
      {overlay === "lines" && (
        <LinePicker
          page={page}
          onToggleLine={onToggleLine}
          onRemove={() => setOverlay("removal")}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === "removal" && (
        <ConfirmDialog
          isDestructive
          title={t("photo.removeTitle")}
          message={t("photo.removeMessage")}
          confirmLabel={t("photo.removeConfirm")}
          onConfirm={onRemove}
          onClose={() => setOverlay(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.sm },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE },
  texts: { flex: 1, gap: SPACING.xs },
});
