import type { ReactNode } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { useTheme } from "@/lib/contexts/theme-context";

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
};

export function ProgressBar({ fraction, label }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={{ alignSelf: "stretch" }}
    >
      <Bar
        progress={fraction}
        width={null}
        height={6}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.surfaceMuted}
        animationType="timing"
        animationConfig={{ duration: 200 }}
      />
    </View>
  );
}
