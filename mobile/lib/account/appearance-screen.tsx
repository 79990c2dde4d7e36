import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { Card, RowGroup } from "@/lib/components/card";
import { ListRow } from "@/lib/components/list-row";
import { useSettings } from "@/lib/store/use-settings";
import { SettingsPage } from "./settings-page";

const THEME_PREFERENCES = ["system", "light", "dark"] as const;
const TEXT_SIZES = [
  { name: "small", scale: 0.9 },
  { name: "regular", scale: 1 },
  { name: "large", scale: 1.15 },
  { name: "larger", scale: 1.4 },
  { name: "largest", scale: 2 },
] as const;

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { themePreference, textScale, updateSettings } = useSettings();
  return (
    <SettingsPage title={t("appearance.title")}>
      <Card>
        <AppText variant="ancient">{t("appearance.previewLatin")}</AppText>
        <AppText variant="ancient">{t("appearance.previewGreek")}</AppText>
      </Card>
      <RowGroup title={t("appearance.theme")}>
        {THEME_PREFERENCES.map((preference) => (
          <ListRow
            key={preference}
            label={t(`appearance.themes.${preference}`)}
            isSelected={preference === themePreference}
            onPress={() => updateSettings({ themePreference: preference })}
          />
        ))}
      </RowGroup>
      <RowGroup title={t("appearance.textSize")}>
        {TEXT_SIZES.map(({ name, scale }) => (
          <ListRow
            key={name}
            label={t(`appearance.textSizes.${name}`)}
            isSelected={scale === textScale}
            onPress={() => updateSettings({ textScale: scale })}
          />
        ))}
      </RowGroup>
    </SettingsPage>
  );
}
