import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Badge, PlusBadge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { Card, Divider } from "@/lib/components/card";
import { ProgressBar } from "@/lib/components/progress-bar";
import { formatDate } from "@/lib/i18n/format-date";
import { usePaywall } from "@/lib/plus/use-paywall";
import { useAccount } from "@/lib/store/use-account";
import { SPACING } from "@/lib/theme/theme";

export function PlanCard(): ReactNode {
  const { t } = useTranslation("account");
  const { email, planExpiresAt, usage } = useAccount().account;
  const { hasPlus, openPaywall } = usePaywall();

  return (
    <Card>
      <View style={styles.block}>
        <AppText variant="bodyStrong">{email}</AppText>
        {hasPlus && planExpiresAt ? (
          <View style={styles.row}>
            <PlusBadge />
            <AppText variant="caption" color="textMuted">
              {t("plan.plusUntil", { date: formatDate(planExpiresAt, "long") })}
            </AppText>
          </View>
        ) : (
          <Badge label={t("plan.free")} />
        )}
      </View>
      <Divider />
      <View style={styles.block}>
        <View style={[styles.row, styles.usageRow]}>
          <AppText variant="caption">{t("usage.label")}</AppText>
          <AppText variant="captionStrong">
            {usage.limit === null
              ? t("usage.unlimited", { used: usage.count })
              : t("usage.used", { used: usage.count, limit: usage.limit })}
          </AppText>
        </View>
        {usage.limit !== null && (
          <ProgressBar label={t("usage.label")} fraction={Math.min(1, usage.count / usage.limit)} />
        )}
        <AppText variant="caption" color="textMuted">
          {t("usage.reset", { date: formatDate(usage.resetsAt, "quotaReset") })}
        </AppText>
      </View>
      {!hasPlus && (
        <Button icon="plus" label={t("upgrade")} onPress={() => openPaywall("feature")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  usageRow: { justifyContent: "space-between" },
});
