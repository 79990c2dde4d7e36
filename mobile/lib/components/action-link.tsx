import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { SPACING } from "@/lib/theme/theme";

type Props = { icon: IconName; label: string; onPress: () => void };

/** A secondary action, lighter than a button so that it does not compete with the text. */
export function ActionLink({ icon, label, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Icon name={icon} size={18} color={colors.accent} />
      <AppText variant="captionStrong" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ActionLinkRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  link: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
  row: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl },
});
