import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING, type TextVariant } from "@/lib/theme/theme";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

/** A screen opened by a link has no history, so it falls back to Library. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

type TopBarProps = PropsWithChildren<{
  title?: string;
  titleVariant?: TextVariant;
  onBack?: () => void;
}>;

/** A back arrow, with `children` as actions on the right. `title` is for a screen with no room below. */
export function TopBar({
  title,
  titleVariant = "heading",
  onBack = goBack,
  children,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="back" label={t("back")} onPress={onBack} />
      {title ? (
        <AppText role="heading" variant={titleVariant} style={styles.inlineTitle}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** The header of a tab: its title, with `children` as actions on the right. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <ScreenTitle title={title} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle ? <AppText color="textMuted">{subtitle}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    paddingHorizontal: SPACING.xs,
  },
  tabBar: { minHeight: 60, flexWrap: "nowrap", paddingLeft: SPACING.lg },
  actions: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
  inlineTitle: { flex: 1 },
  titles: { flexShrink: 1, gap: SPACING.xs },
});
