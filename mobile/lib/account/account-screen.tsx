import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { RowGroup } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { ListRow } from "@/lib/components/list-row";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { TabHeader } from "@/lib/components/top-bar";
import { useTheme } from "@/lib/contexts/theme-context";
import { useToast } from "@/lib/contexts/toast-context";
import { useLibraryExport } from "@/lib/library/use-library-export";
import { useAccount } from "@/lib/store/use-account";
import { PlanCard } from "./plan-card";
import { SessionRows } from "./session-rows";

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  default: "https://play.google.com/store/account/subscriptions",
});

export function AccountScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { colors } = useTheme();
  const { account } = useAccount();
  const { showError } = useToast();
  const { exportLibrary, isExporting } = useLibraryExport();
  const chevron = <Icon name="next" size={22} color={colors.outline} />;

  return (
    <Screen isTab>
      <TabHeader title={t("title")} />
      <ScreenScroll>
        <PlanCard />
        <RowGroup title={t("sections.preferences")}>
          <ListRow
            icon="theme"
            label={t("appearance.title")}
            trailing={chevron}
            onPress={() => router.navigate("/settings/appearance")}
          />
          <ListRow
            icon="lock"
            label={t(account.hasPassword ? "password.change" : "password.set")}
            trailing={chevron}
            onPress={() => router.navigate("/settings/password")}
          />
          <ListRow
            icon="plus"
            label={t("manageSubscription")}
            trailing={<Icon name="externalLink" size={18} color={colors.outline} />}
            onPress={() => void Linking.openURL(STORE_SUBSCRIPTIONS_URL).catch(showError)}
          />
        </RowGroup>
        <RowGroup title={t("sections.data")}>
          <ListRow
            icon="export"
            label={t(isExporting ? "exporting" : "exportLibrary")}
            disabled={isExporting}
            onPress={exportLibrary}
          />
          <ListRow
            icon="privacy"
            label={t("privacy.title")}
            trailing={chevron}
            onPress={() => router.navigate("/settings/privacy")}
          />
          <ListRow
            icon="licenses"
            label={t("licenses.title")}
            trailing={chevron}
            onPress={() => router.navigate("/settings/licenses")}
          />
        </RowGroup>
        <SessionRows />
        <AppText variant="caption" color="textMuted" isCentered>
          {t("version", { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
