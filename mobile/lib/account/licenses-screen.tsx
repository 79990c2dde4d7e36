import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import licenseNotices from "@/assets/licenses.json";
import { AppText } from "@/lib/components/app-text";
import { RowGroup } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { ListRow } from "@/lib/components/list-row";
import { useTheme } from "@/lib/contexts/theme-context";
import { SPACING } from "@/lib/theme/theme";
import { SettingsPage } from "./settings-page";

function LicenseRow({ name, license, text }: (typeof licenseNotices)[number]): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        label={name}
        description={license}
        trailing={
          <Icon name={isExpanded ? "collapse" : "expand"} size={22} color={colors.outline} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText selectable variant="caption" color="textMuted" style={styles.licenseText}>
          {text}
        </AppText>
      )}
    </View>
  );
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation("account");
  return (
    <SettingsPage title={t("licenses.title")} subtitle={t("licenses.subtitle")}>
      <RowGroup>
        {licenseNotices.map((notice) => (
          <LicenseRow key={notice.name} {...notice} />
        ))}
      </RowGroup>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  licenseText: { padding: SPACING.lg, paddingTop: 0 },
});
