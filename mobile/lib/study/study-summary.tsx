import type { Passage } from "@chiosa/contract";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Badge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { Divider } from "@/lib/components/card";
import { DialogActions } from "@/lib/components/dialog";
import { DisclaimerNotice } from "@/lib/components/notice";
import { ResultsDialog } from "@/lib/practice/results-dialog";
import { SPACING } from "@/lib/theme/theme";
import { listRevisionTopics, type SessionAttempts } from "./study-session";

type Props = {
  passage: Passage;
  attempts: SessionAttempts;
  averageScore: number;
  onContinue: (sentenceIndex: number) => void;
  onRestart: () => void;
  onClose: () => void;
};

export function StudySummary({
  passage,
  attempts,
  averageScore,
  onContinue,
  onRestart,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation("study");
  const topics = listRevisionTopics(passage, attempts);
  const nextSentence = passage.sentences.find(({ id }) => !attempts.has(id));

  function openPassage(): void {
    onClose();
    router.dismissTo({ pathname: "/passage/[id]", params: { id: passage.id } });
  }

  return (
    <ResultsDialog
      title={t("summary.open")}
      score={averageScore}
      maxScore={100}
      caption={t("summary.caption", { count: attempts.size, total: passage.sentences.length })}
      onClose={onClose}
    >
      <Divider />
      <AppText variant="bodyStrong">
        {t(topics.length > 0 ? "summary.revise" : "summary.nothingToRevise")}
      </AppText>
      {topics.map(({ category, issueCount, words }) => (
        <View key={category} style={styles.topic}>
          <Badge
            tone="warning"
            label={t("summary.categoryCount", {
              category: t(`categories.${category}`),
              issueCount,
            })}
          />
          <AppText variant="ancientSmall">{words.join(", ")}</AppText>
        </View>
      ))}
      <DisclaimerNotice />
      {nextSentence && (
        <Button label={t("summary.continue")} onPress={() => onContinue(nextSentence.index)} />
      )}
      <DialogActions>
        <Button variant="text" label={t("summary.restart")} onPress={onRestart} />
        <Button
          variant={nextSentence ? "text" : "primary"}
          label={t("summary.openPassage")}
          onPress={openPassage}
        />
      </DialogActions>
    </ResultsDialog>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
});
