import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS } from "@/lib/theme/theme";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** A round accent button, for the main action of a docked bar. */
  isFilled?: boolean;
  color?: string;
  disabled?: boolean;
  isLoading?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  isFilled,
  color,
  disabled,
  isLoading,
}: Props): ReactNode {
  const { colors } = useTheme();
  const iconColor = isFilled ? colors.onAccent : color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      style={[styles.button, isFilled && { backgroundColor: colors.accent }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon name={icon} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
