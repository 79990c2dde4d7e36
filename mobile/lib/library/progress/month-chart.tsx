import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { useTheme } from "@/lib/contexts/theme-context";
import { useIsCompact } from "@/lib/hooks/use-font-scale";
import { formatDate } from "@/lib/i18n/format-date";
import { RADIUS, SPACING } from "@/lib/theme/theme";

const BAR_LENGTH = 140;

export type MonthBar = { timestamp: string; value: number | null };

/** Columns side by side; with large text they no longer fit and become rows. */
export function MonthChart({ bars, maxValue }: { bars: MonthBar[]; maxValue: number }): ReactNode {
  const { t } = useTranslation("library");
  const { colors } = useTheme();
  const hasColumns = !useIsCompact();

  return (
    <View style={hasColumns ? styles.columns : styles.rows}>
      {bars.map(({ timestamp, value }) => {
        const month = formatDate(timestamp, "month");
        const length = Math.max(2, ((value ?? 0) / maxValue) * BAR_LENGTH);
        const backgroundColor = value ? colors.accent : colors.hairline;
        return (
          <View
            key={timestamp}
            accessible
            role="img"
            aria-label={`${month}: ${value ?? t("progress.noValue")}`}
            style={hasColumns ? styles.column : styles.row}
          >
            <AppText variant="label" color="textMuted" style={!hasColumns && styles.rowLabel}>
              {hasColumns ? month.charAt(0).toUpperCase() : month.slice(0, 3)}
            </AppText>
            <View
              style={[
                hasColumns
                  ? [styles.columnBar, { height: length }]
                  : [styles.rowBar, { width: length }],
                { backgroundColor },
              ]}
            />
            <AppText variant="label" style={hasColumns && styles.columnValue}>
              {value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", minHeight: BAR_LENGTH + 40 },
  column: { flex: 1, flexDirection: "column-reverse", alignItems: "center", gap: SPACING.xs },
  columnBar: {
    width: "70%",
    borderTopLeftRadius: RADIUS.small,
    borderTopRightRadius: RADIUS.small,
  },
  columnValue: { marginHorizontal: -SPACING.sm, letterSpacing: -0.5 },
  rows: { gap: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  rowLabel: { width: "22%" },
  rowBar: { height: SPACING.lg, borderRadius: RADIUS.small },
});
