import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/lib/theme/theme";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a toggle. */
  isSelected?: boolean;
  /** The label is Latin or Greek. */
  isAncient?: boolean;
  /** An icon or a colour swatch before the label. */
  leading?: ReactNode;
  disabled?: boolean;
};

/** Drawn smaller than its touch target, so a wrapping row of chips needs no row gap. */
export function Chip({
  label,
  onPress,
  isSelected,
  isAncient,
  leading,
  disabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const stateStyle = isSelected
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.hairline };
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.chip, stateStyle]}>
        {leading}
        <AppText
          variant={isAncient ? "ancientSmall" : "caption"}
          color={isSelected ? "accent" : "text"}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", justifyContent: "center", paddingVertical: SPACING.xs },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
