import type { Passage } from "@chiosa/contract";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionLink } from "@/lib/components/action-link";
import { AppText } from "@/lib/components/app-text";
import { DisclaimerNotice } from "@/lib/components/notice";
import { ScreenTitle } from "@/lib/components/top-bar";
import { getDisplayTitle } from "@/lib/library/display-title";
import { SPACING } from "@/lib/theme/theme";
import { hasAnalysis } from "./generation-state";
import { GenerationStatus } from "./generation-status";
import { LegendSheet } from "./legend-sheet";

export const PassageHeader = memo(function PassageHeader({
  passage,
}: {
  passage: Passage;
}): ReactNode {
  const { t } = useTranslation(["passage", "common"]);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const details = [
    passage.author,
    t(`common:language.${passage.language}`),
    hasAnalysis(passage) && t("sentenceCount", { count: passage.sentences.length }),
  ];
  return (
    <>
      <View style={styles.header}>
        <ScreenTitle
          title={getDisplayTitle(passage)}
          subtitle={details.filter(Boolean).join(" · ")}
        />
        <GenerationStatus passage={passage} />
      </View>
      {passage.sentences.length > 0 && (
        <>
          <DisclaimerNotice />
          <View style={styles.legend}>
            <AppText variant="caption" color="textMuted">
              {t("legend.hint")}
            </AppText>
            <ActionLink
              icon="construction"
              label={t("legend.title")}
              onPress={() => setIsLegendOpen(true)}
            />
          </View>
        </>
      )}
      {isLegendOpen && <LegendSheet passage={passage} onClose={() => setIsLegendOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
