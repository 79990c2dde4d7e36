import type { Sentence, StudyAttempt, StudyIssue } from "@chiosa/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Badge, ProvenanceBadge } from "@/lib/components/badge";
import { Divider } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { useTheme } from "@/lib/contexts/theme-context";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { getScoreTone } from "@/lib/theme/score-tone";
import { SPACING } from "@/lib/theme/theme";
import { findWord } from "@/lib/word/analyzed-word";
import { splitMarkedSegments } from "./marked-segments";

function IssueDetails({
  issue,
  number,
  sentence,
}: {
  issue: StudyIssue;
  number: number;
  sentence: Sentence;
}): ReactNode {
  const { t } = useTranslation("study");
  const { colors } = useTheme();
  return (
    <View role="listitem" style={styles.issue}>
      <Divider />
      <View style={[styles.row, styles.issueHeader]}>
        <AppText variant="captionStrong" color="danger">
          [{number}]
        </AppText>
        <AppText variant="ancientStrong" style={styles.grow}>
          {findWord(sentence, issue.tokenIndex)?.surface}
        </AppText>
        <Badge label={t(`categories.${issue.category}`)} />
      </View>
      <AppText>{issue.problem}</AppText>
      <View style={styles.suggestion}>
        <Icon name="forward" size={20} color={colors.success} />
        <AppText color="success" style={styles.fill}>
          {issue.suggestion}
        </AppText>
      </View>
    </View>
  );
}

/** The score, the student's text with each issue marked in it, and the issues. */
export function AttemptDetails({
  attempt,
  sentence,
}: {
  attempt: StudyAttempt;
  sentence: Sentence;
}): ReactNode {
  const { t } = useTranslation("study");
  const { colors } = useTheme();
  const { score, issues } = attempt;
  const tone = getScoreTone(score);
  const scoreLabel = t("scoreLabel", { score });
  useAnnouncement(scoreLabel);

  return (
    <>
      <View aria-live="polite" style={styles.row}>
        <AppText role="heading" aria-label={scoreLabel} variant="title" color={tone}>
          {score}
        </AppText>
        <AppText variant="bodyStrong" color={tone} style={styles.grow}>
          {t(`verdict.${tone}`)}
        </AppText>
        <ProvenanceBadge provenance="generated" />
      </View>
      <AppText selectable>
        {splitMarkedSegments(attempt).map(({ text, issueNumber }) =>
          issueNumber === undefined ? (
            text
          ) : (
            <Text
              key={issueNumber}
              style={{ color: colors.danger, backgroundColor: colors.dangerSoft }}
            >
              <Text style={styles.mark}>{text}</Text>
              {`\u00A0[${issueNumber}]`}
            </Text>
          ),
        )}
      </AppText>
      {issues.length === 0 ? (
        <AppText variant="caption" color="textMuted">
          {t("noIssues")}
        </AppText>
      ) : (
        <View role="list" style={styles.issues}>
          {issues.map((issue, index) => (
            <IssueDetails key={index} issue={issue} number={index + 1} sentence={sentence} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  mark: { textDecorationLine: "underline" },
  issues: { gap: SPACING.md },
  issue: { gap: SPACING.xs },
  issueHeader: { marginTop: SPACING.sm },
  suggestion: { flexDirection: "row", gap: SPACING.sm },
});
