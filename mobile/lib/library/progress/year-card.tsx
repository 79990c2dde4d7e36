import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Card } from "@/lib/components/card";
import { IconButton } from "@/lib/components/icon-button";
import { SPACING } from "@/lib/theme/theme";
import { formatSchoolYear, getMonthTimestamp } from "../school-year";
import { MonthChart, type MonthBar } from "./month-chart";
import { measureMonths, type Metric, type Progress } from "./progress";

const MAX_SCORE = 100;

/** One school year of `metric`, starting at the latest. */
export function YearCard({
  years,
  metric,
}: {
  years: Progress["years"];
  metric: Metric;
}): ReactNode {
  const { t } = useTranslation("library");
  const [yearsBack, setYearsBack] = useState(0);
  const year = years.at(-1 - yearsBack) ?? years[0];
  if (!year) return null;

  const { schoolYear, months } = year;
  const isScore = metric === "averageScore";
  const total = measureMonths(months, metric);
  const bars = months.map((month, monthIndex): MonthBar => {
    const value = measureMonths([month], metric);
    return {
      timestamp: getMonthTimestamp({ schoolYear, monthIndex }),
      value: isScore ? value : value || null,
    };
  });

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.summary}>
          <AppText role="heading" variant="captionStrong" color="textMuted">
            {t("schoolYear", { years: formatSchoolYear(schoolYear) })}
          </AppText>
          {total === null ? (
            <AppText>{t("progress.noScores")}</AppText>
          ) : (
            <View style={styles.total}>
              <AppText variant="title">{t("progress.number", { value: total })}</AppText>
              <AppText>{t(`progress.summary.${metric}`, { count: total })}</AppText>
            </View>
          )}
        </View>
        {years.length > 1 && (
          <>
            <IconButton
              icon="previous"
              label={t("progress.previousYear")}
              disabled={year === years[0]}
              onPress={() => setYearsBack(yearsBack + 1)}
            />
            <IconButton
              icon="next"
              label={t("progress.nextYear")}
              disabled={yearsBack === 0}
              onPress={() => setYearsBack(yearsBack - 1)}
            />
          </>
        )}
      </View>
      <MonthChart
        bars={bars}
        maxValue={isScore ? MAX_SCORE : Math.max(1, ...bars.map(({ value }) => value ?? 0))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", marginRight: -SPACING.md },
  summary: { flex: 1 },
  total: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
});
