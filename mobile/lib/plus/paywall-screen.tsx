import { LIMITS } from "@chiosa/contract";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/lib/components/card";
import { IconParagraph } from "@/lib/components/icon-paragraph";
import { Notice } from "@/lib/components/notice";
import { Owl } from "@/lib/components/owl";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { useServices } from "@/lib/contexts/services-context";
import { useIsCompact } from "@/lib/hooks/use-font-scale";
import { formatDate } from "@/lib/i18n/format-date";
import { useAccount } from "@/lib/store/use-account";
import { SPACING } from "@/lib/theme/theme";
import { CheckoutPanel } from "./checkout-panel";
import type { PaywallReason } from "./use-paywall";

const BENEFITS = ["unlimited", "tutor", "quiz", "pdf"] as const;

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation("plus");
  const { reason } = useLocalSearchParams<{ reason?: PaywallReason }>();
  const { billing } = useServices();
  const { account } = useAccount();
  const isCompact = useIsCompact();
  const subtitle =
    reason === "quota"
      ? t("reason.quota", {
          limit: LIMITS.weeklyFreePassages,
          resetDate: formatDate(account.usage.resetsAt, "quotaReset"),
        })
      : t("reason.feature");

  return (
    <Screen width="narrow">
      <TopBar />
      <ScreenScroll>
        <View style={styles.header}>
          <View style={styles.titles}>
            <ScreenTitle title={t("title")} subtitle={subtitle} />
          </View>
          {!isCompact && <Owl mood="happy" size={88} />}
        </View>
        <Card>
          {BENEFITS.map((benefit) => (
            <IconParagraph
              key={benefit}
              icon={benefit}
              title={t(`benefits.${benefit}.title`)}
              body={t(`benefits.${benefit}.description`)}
            />
          ))}
        </Card>
        {billing ? <CheckoutPanel billing={billing} /> : <Notice message={t("unavailable")} />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
});
