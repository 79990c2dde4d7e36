import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Card } from "@/lib/components/card";
import { Notice } from "@/lib/components/notice";
import { useTheme } from "@/lib/contexts/theme-context";
import { formatDate } from "@/lib/i18n/format-date";
import { useAccount } from "@/lib/store/use-account";
import { RADIUS, SPACING } from "@/lib/theme/theme";

export function QuotaCounter(): ReactNode {
  const { t } = useTranslation("capture");
  const { colors } = useTheme();
  const { count, limit, resetsAt } = useAccount().account.usage;
  if (limit === null)
    return <Notice tone="accent" icon="unlimited" message={t("quota.unlimited")} />;

  // The count exceeds the limit in the week in which Plus ends.
  const used = Math.min(count, limit);
  const remaining = limit - used;
  return (
    <Card style={styles.card}>
      <AppText variant="captionStrong">{t("quota.remaining", { remaining, limit })}</AppText>
      <View style={styles.meter}>
        {Array.from({ length: limit }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < remaining ? colors.accent : colors.surfaceMuted },
            ]}
          />
        ))}
      </View>
      <View style={styles.details}>
        <AppText variant="caption" color="textMuted">
          {t("quota.used", { used, limit })}
        </AppText>
        {used > 0 && (
          <AppText variant="caption" color="textMuted">
            {t("quota.reset", { date: formatDate(resetsAt, "quotaReset") })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  meter: { flexDirection: "row", gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
