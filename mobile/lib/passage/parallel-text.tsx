import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { SPACING } from "@/lib/theme/theme";

type Props = { original: ReactNode; translation: ReactNode; isWide: boolean };

/** An original and its translation, side by side or stacked, with a hairline between them. */
export function ParallelText({ original, translation, isWide }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={isWide ? styles.columns : styles.stack}>
      <View style={isWide && styles.originalColumn}>{original}</View>
      <View style={[styles.hairline, { backgroundColor: colors.hairline }]} />
      <View style={isWide && styles.translationColumn}>{translation}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: "row", gap: SPACING.xl },
  originalColumn: { flex: 4 },
  translationColumn: { flex: 3 },
  hairline: { flexBasis: StyleSheet.hairlineWidth },
});
