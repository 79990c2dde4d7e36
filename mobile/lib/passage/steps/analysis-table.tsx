import type { Sentence } from "@chiosa/contract";
import type { Language } from "@chiosa/grammar";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Card } from "@/lib/components/card";
import { useTheme } from "@/lib/contexts/theme-context";
import { useScaledWidth } from "@/lib/hooks/use-font-scale";
import { SPACING } from "@/lib/theme/theme";
import { describeFunction, listWords, type AnalyzedWord } from "@/lib/word/analyzed-word";
import { formatParadigm } from "@/lib/word/format-paradigm";
import { ReadingLine } from "@/lib/word/reading-line";
import { StatusBadge } from "@/lib/word/word-check";

const COLUMN_MIN_WIDTH = 160;
const COLUMN_NAMES = ["word", "parse", "function"] as const;

type RowProps = { language: Language; word: AnalyzedWord; columnCount: number };

function WordRow({ language, word, columnCount }: RowProps): ReactNode {
  const { colors } = useTheme();
  const { token, status } = word;
  const functionText = (
    <AppText variant="captionStrong" color="accent">
      {describeFunction(word)}
    </AppText>
  );
  const isStacked = columnCount === 1;
  return (
    <View
      role="row"
      style={[
        styles.row,
        styles.bodyRow,
        isStacked && styles.stacked,
        { borderColor: colors.hairline },
      ]}
    >
      <View role="rowheader" style={!isStacked && styles.word}>
        <AppText variant="ancientStrong">{word.surface}</AppText>
        <AppText variant="caption" color="textMuted">
          {token.meaning}
        </AppText>
        {(status === "contradicted" || status === "corrected") && <StatusBadge status={status} />}
      </View>
      <View role="cell" style={!isStacked && styles.parse}>
        <ReadingLine language={language} reading={{ pos: token.pos, ...word.features }} />
        {token.paradigm !== token.surface && (
          <AppText variant="ancientSmall">{formatParadigm(token.paradigm)}</AppText>
        )}
        {columnCount < 3 && functionText}
      </View>
      {columnCount === 3 && (
        <View role="cell" style={styles.function}>
          {functionText}
        </View>
      )}
    </View>
  );
}

type Props = { language: Language; sentence: Sentence };

/** Every word of the sentence. A column that does not fit moves under the one before it. */
export const AnalysisTable = memo(function AnalysisTable({ language, sentence }: Props): ReactNode {
  const { t } = useTranslation("passage");
  const { colors } = useTheme();
  const columnNames = COLUMN_NAMES.slice(0, Math.max(1, useScaledWidth() / COLUMN_MIN_WIDTH));
  return (
    <Card role="table" style={styles.table}>
      <View role="row" style={[styles.row, { backgroundColor: colors.surfaceMuted }]}>
        {columnNames.map((name) => (
          <AppText key={name} role="columnheader" variant="label" style={styles[name]}>
            {t(`steps.columns.${name}`)}
          </AppText>
        ))}
      </View>
      {listWords(sentence).map((word) => (
        <WordRow
          key={word.token.index}
          language={language}
          word={word}
          columnCount={columnNames.length}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  table: { gap: 0, padding: 0, overflow: "hidden" },
  row: {
    flexDirection: "row",
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  bodyRow: { borderTopWidth: StyleSheet.hairlineWidth },
  stacked: { flexDirection: "column" },
  word: { flex: 3 },
  parse: { flex: 4 },
  function: { flex: 3 },
});
