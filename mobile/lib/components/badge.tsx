import type { Language } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING, type Tone } from "@/lib/theme/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = "neutral", icon }: Props): ReactNode {
  const { foreground, background } = useTheme().tones[tone];
  return (
    // The outer row keeps the badge as wide as its text inside a column.
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <AppText variant="label" style={{ color: foreground, flexShrink: 1 }}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function LanguageBadge({ language }: { language: Language }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`languageBadge.${language}`)} tone="accent" />;
}

/** "lettura" on what the phone read, "generato" on what the model wrote. */
export function ProvenanceBadge({
  provenance,
}: {
  provenance: "recognized" | "generated";
}): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`provenance.${provenance}`)} icon={provenance} />;
}

export function PlusBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t("plus")} tone="accent" icon="plus" />;
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
  },
});
