import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { SPACING } from "@/lib/theme/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

export type ListRowProps = {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  /** Shown at the end of the row: a badge or an icon. */
  trailing?: ReactNode;
  /** When defined, the row is one choice of several and shows a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
};

/** A row of a settings group, a menu or a picker. */
export function ListRow({
  label,
  onPress,
  description,
  icon,
  trailing,
  isSelected,
  isDestructive,
  disabled,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const isChoice = isSelected !== undefined;
  return (
    <Touchable
      role={isChoice ? "radio" : "button"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
    >
      {icon && (
        <Icon name={icon} size={22} color={isDestructive ? colors.danger : colors.textMuted} />
      )}
      <View style={styles.texts}>
        <AppText color={isDestructive ? "danger" : "text"}>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {isChoice && (
        <Icon
          name={isSelected ? "radioOn" : "radioOff"}
          size={22}
          color={isSelected ? colors.accent : colors.outline}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
