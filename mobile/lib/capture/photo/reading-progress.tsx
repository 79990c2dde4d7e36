import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { ProvenanceBadge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { Owl } from "@/lib/components/owl";
import { ProgressBar } from "@/lib/components/progress-bar";
import { ScreenScroll } from "@/lib/components/screen";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/lib/theme/theme";

type Props = { photoUri: string; fraction: number; onCancel: () => void };

export function ReadingProgress({ photoUri, fraction, onCancel }: Props): ReactNode {
  const { t } = useTranslation(["capture", "common"]);
  const { colors } = useTheme();
  return (
    <ScreenScroll>
      <View aria-hidden style={[styles.photo, { backgroundColor: colors.surfaceMuted }]}>
        <Image
          source={photoUri}
          alt=""
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Card>
        <View style={styles.status}>
          <Owl mood="reading" size={72} />
          <View style={styles.texts}>
            <ProvenanceBadge provenance="recognized" />
            <AppText role="heading" aria-live="polite" variant="heading">
              {t("reading.title")}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t("reading.hint")}
            </AppText>
          </View>
        </View>
        <ProgressBar fraction={fraction} label={t("reading.title")} />
      </Card>
      <Button variant="secondary" label={t("common:cancel")} onPress={onCancel} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 120, overflow: "hidden", borderRadius: RADIUS.surface },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
