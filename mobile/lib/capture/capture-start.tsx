import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { ScreenScroll } from "@/lib/components/screen";
import { SegmentedControl } from "@/lib/components/segmented-control";
import { useIsCompact } from "@/lib/hooks/use-font-scale";
import type { PhotoSource } from "@/lib/services/services";
import { SPACING } from "@/lib/theme/theme";
import { QuotaCounter } from "./quota-counter";
import { Viewfinder } from "./viewfinder";

const FRAMINGS = ["crop", "whole"] as const;
export type Framing = (typeof FRAMINGS)[number];

type Props = {
  framing: Framing;
  onFramingChange: (framing: Framing) => void;
  onPickPhoto: (source: PhotoSource) => void;
  onPaste: () => void;
  onType: () => void;
};

export function CaptureStart({
  framing,
  onFramingChange,
  onPickPhoto,
  onPaste,
  onType,
}: Props): ReactNode {
  const { t } = useTranslation("capture");
  const isCompact = useIsCompact();
  const alternatives = [
    { icon: "gallery", label: t("start.gallery"), onPress: () => onPickPhoto("gallery") },
    { icon: "paste", label: t("start.paste"), onPress: onPaste },
    { icon: "keyboard", label: t("start.type"), onPress: onType },
  ] as const;

  return (
    <ScreenScroll>
      <QuotaCounter />
      <View style={styles.introduction}>
        {!isCompact && <Viewfinder />}
        <AppText role="heading" variant="heading" isCentered style={styles.heading}>
          {t("start.heading")}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {t("start.hint")}
        </AppText>
      </View>
      <View style={styles.actions}>
        <SegmentedControl
          label={t("start.framing")}
          options={FRAMINGS.map((value) => ({ value, label: t(`start.${value}`) }))}
          value={framing}
          onChange={onFramingChange}
        />
        <Button icon="camera" label={t("start.camera")} onPress={() => onPickPhoto("camera")} />
        <View style={styles.alternatives}>
          {alternatives.map((alternative) => (
            <Button
              key={alternative.icon}
              {...alternative}
              variant="secondary"
              style={styles.alternative}
            />
          ))}
        </View>
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: "center", gap: SPACING.xs },
  heading: { marginTop: SPACING.sm },
  actions: { gap: SPACING.sm },
  alternatives: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  alternative: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
