import type { Sentence, StudyAttempt } from "@chiosa/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/lib/components/badge";
import { RowGroup } from "@/lib/components/card";
import { ListRow } from "@/lib/components/list-row";
import { formatDate } from "@/lib/i18n/format-date";
import { getScoreTone } from "@/lib/theme/score-tone";
import { SPACING } from "@/lib/theme/theme";
import { AttemptDetails } from "./attempt-details";

export function PastAttempts({
  attempts,
  sentence,
}: {
  attempts: StudyAttempt[];
  sentence: Sentence;
}): ReactNode {
  const { t } = useTranslation("study");
  const [expandedId, setExpandedId] = useState<string | null>(null);
  if (attempts.length === 0) return null;

  return (
    <RowGroup title={t("pastAttempts")}>
      {[...attempts].reverse().map((attempt) => {
        const isExpanded = attempt.id === expandedId;
        return (
          <View key={attempt.id}>
            <ListRow
              icon={isExpanded ? "collapse" : "expand"}
              label={formatDate(attempt.createdAt, "dateTime")}
              trailing={<Badge label={String(attempt.score)} tone={getScoreTone(attempt.score)} />}
              onPress={() => setExpandedId(isExpanded ? null : attempt.id)}
            />
            {isExpanded && (
              <View style={styles.details}>
                <AttemptDetails attempt={attempt} sentence={sentence} />
              </View>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
