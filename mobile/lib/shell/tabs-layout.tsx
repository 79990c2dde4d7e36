import { router } from "expo-router";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRecoveredPhoto } from "@/lib/capture/photo/use-recovered-photo";
import { AppText } from "@/lib/components/app-text";
import { Icon } from "@/lib/components/icon";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { SPACING } from "@/lib/theme/theme";

const TABS = [
  { routeName: "index", labelKey: "tabs.library", icon: "library" },
  { routeName: "capture", labelKey: "tabs.capture", icon: "camera" },
  { routeName: "account", labelKey: "tabs.account", icon: "account" },
] as const;

/** Unlike the stock bar, this one grows with the text size. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? "accent" : "textMuted";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size={26} color={colors[color]} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.5} numberOfLines={1}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const [recoveredPhoto] = useRecoveredPhoto();
  useEffect(() => {
    if (recoveredPhoto) router.navigate("/capture");
  }, [recoveredPhoto]);

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "center", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, maxWidth: 180, alignItems: "center", paddingVertical: SPACING.sm },
});
