import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/lib/theme/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

type Props = { icon: IconName; title: string; body: string };

export function IconParagraph({ icon, title, body }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.iconTile, { backgroundColor: colors.accentSoft }]}>
        <Icon name={icon} size={22} color={colors.accent} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.surface,
  },
  texts: { flex: 1 },
});
