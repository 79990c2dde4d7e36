import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { RowGroup } from "@/lib/components/card";
import { EmptyState, LoadingState } from "@/lib/components/empty-state";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { SegmentedControl } from "@/lib/components/segmented-control";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { selectEntries } from "@/lib/store/selectors";
import { useUserSelector } from "@/lib/store/store-context";
import { SPACING } from "@/lib/theme/theme";
import { CaptureButton } from "../capture-button";
import { DownloadNotice } from "../download-notice";
import { getLearningIndex } from "../learning-index";
import { useIndexDocuments } from "../use-index-documents";
import { computeProgress, METRICS, type Metric, type Progress } from "./progress";
import { YearCard } from "./year-card";

const TOTAL_NAMES = ["la", "grc", "wordCount", "lemmaCount", "attemptCount"] as const;

function ProgressReport({ years, totals }: Progress): ReactNode {
  const { t } = useTranslation("library");
  const [metric, setMetric] = useState<Metric>("passageCount");

  if (years.length === 0) {
    return (
      <EmptyState title={t("progress.empty")} message={t("progress.emptyHint")}>
        <CaptureButton />
      </EmptyState>
    );
  }
  return (
    <>
      <SegmentedControl
        label={t("progress.metricLabel")}
        options={METRICS.map((value) => ({ value, label: t(`progress.metric.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <YearCard years={years} metric={metric} />
      <RowGroup title={t("progress.totals.title")}>
        {TOTAL_NAMES.filter((name) => totals[name] > 0).map((name) => (
          <View key={name} accessible style={styles.total}>
            <AppText style={styles.totalName}>{t(`progress.totals.${name}`)}</AppText>
            <AppText variant="bodyStrong">{t("progress.number", { value: totals[name] })}</AppText>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation("library");
  const entries = useUserSelector(selectEntries);
  const documents = useIndexDocuments(getLearningIndex);
  const progress = useMemo(
    () => documents && computeProgress(entries, documents),
    [entries, documents],
  );
  return (
    <Screen>
      <TopBar />
      <ScreenScroll>
        <ScreenTitle title={t("progress.title")} />
        <DownloadNotice />
        {progress ? <ProgressReport {...progress} /> : <LoadingState />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  totalName: { flex: 1 },
});
