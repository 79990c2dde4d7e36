import { Fragment, memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { ProvenanceBadge } from "@/lib/components/badge";
import { Card } from "@/lib/components/card";
import { Field } from "@/lib/components/field";
import { SPACING } from "@/lib/theme/theme";
import { ParallelText } from "./parallel-text";
import type { RowProps } from "./sentence-card";
import { SentenceText } from "./text/sentence-text";
import { TranslationText } from "./translation-text";

/** One paragraph of the whole-text view. Consecutive rows join into a single card. */
export const ParagraphRow = memo(function ParagraphRow({
  passage,
  row: { kind, sentences },
  isWide,
  ...selectionProps
}: RowProps): ReactNode {
  const { t } = useTranslation(["passage", "word"]);
  const isFirst = sentences[0] === passage.sentences[0];
  const isLast = sentences.at(-1) === passage.sentences.at(-1);

  let original = <SentenceText {...selectionProps} sentences={sentences} />;
  let translation = (
    <TranslationText>
      {sentences.map((sentence) => (
        <Fragment key={sentence.index}>
          {`${sentence.translation} `}
          {sentence.translationCorrection !== null && (
            <AppText variant="label" color="accent">{`(${t("word:verdict.corrected")}) `}</AppText>
          )}
        </Fragment>
      ))}
    </TranslationText>
  );
  if (isFirst) {
    original = <Field label={t("original")}>{original}</Field>;
    translation = (
      <Field label={t("translation")} badge={<ProvenanceBadge provenance="generated" />}>
        {translation}
      </Field>
    );
  }

  return (
    <Card style={[!isFirst && styles.joinedAbove, isLast ? styles.last : styles.joinedBelow]}>
      {kind === "original" && original}
      {kind === "translation" && translation}
      {kind === "parallel" && (
        <ParallelText isWide={isWide} original={original} translation={translation} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  joinedAbove: {
    paddingTop: 0,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  last: { marginBottom: SPACING.md },
});
