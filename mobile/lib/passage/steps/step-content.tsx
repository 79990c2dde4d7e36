import type { Sentence } from "@chiosa/contract";
import { FUNCTION_TERMS, type Language } from "@chiosa/grammar";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Divider } from "@/lib/components/card";
import { Field, WrappingRow } from "@/lib/components/field";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/lib/theme/theme";
import { describeParse, joinSurfaces } from "@/lib/word/analyzed-word";
import { TranslationBadge, TranslationText } from "../translation-text";
import { ClauseTreeView } from "./clause-tree-view";
import {
  listComplements,
  listSubjects,
  listVerbs,
  type StepEntry,
  type StepName,
} from "./step-entries";

type Props = { language: Language; sentence: Sentence };

function EmptyStep(): ReactNode {
  const { t } = useTranslation("passage");
  return <AppText color="textMuted">{t("steps.none")}</AppText>;
}

function EntryList({ language, entries }: { language: Language; entries: StepEntry[] }): ReactNode {
  const { t } = useTranslation("passage");
  if (entries.length === 0) return <EmptyStep />;
  return entries.map(({ text, word, function: logicalFunction, head }, index) => (
    <View key={index}>
      <WrappingRow>
        <AppText variant="ancientStrong">{word ? text : `[${text}]`}</AppText>
        <AppText variant="caption" color="textMuted">
          {word ? describeParse(language, word) : t("steps.implied")}
        </AppText>
      </WrappingRow>
      {logicalFunction && (
        <AppText variant="caption" color="textMuted">
          <AppText variant="captionStrong" color="accent">
            {FUNCTION_TERMS[logicalFunction]}
          </AppText>
          {head && t(logicalFunction === "soggetto" ? "steps.subjectOf" : "steps.dependsOn")}
          <AppText variant="ancientSmall">{head?.surface}</AppText>
        </AppText>
      )}
    </View>
  ));
}

function VerbsStep({ language, sentence }: Props): ReactNode {
  return <EntryList language={language} entries={listVerbs(sentence)} />;
}

function ClausesStep({ sentence }: Props): ReactNode {
  return sentence.clauses.length === 0 ? <EmptyStep /> : <ClauseTreeView sentence={sentence} />;
}

function SubjectsStep({ language, sentence }: Props): ReactNode {
  return <EntryList language={language} entries={listSubjects(sentence)} />;
}

function ComplementsStep({ language, sentence }: Props): ReactNode {
  return <EntryList language={language} entries={listComplements(sentence)} />;
}

function WordOrderStep({ sentence }: Props): ReactNode {
  const { colors } = useTheme();
  if (sentence.literalPhrases.length === 0) return <EmptyStep />;
  return (
    <View style={styles.phrases}>
      {sentence.literalPhrases.map(({ tokenIndexes, text }, index) => (
        <AppText
          key={index}
          variant="ancientSmall"
          style={[styles.phrase, { backgroundColor: colors.page }]}
        >
          {joinSurfaces(sentence, tokenIndexes) || `[${text}]`}
        </AppText>
      ))}
    </View>
  );
}

function LiteralStep({ sentence }: Props): ReactNode {
  if (sentence.literalPhrases.length === 0) return <EmptyStep />;
  return (
    <View>
      {sentence.literalPhrases.map(({ tokenIndexes, text }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View style={styles.alignedRow}>
            <AppText variant="ancientSmall" style={styles.column}>
              {joinSurfaces(sentence, tokenIndexes)}
            </AppText>
            <AppText style={styles.column}>{text}</AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

function TranslationStep({ sentence }: Props): ReactNode {
  const { t } = useTranslation("passage");
  // The note explains the model's translation, so it does not apply to the student's.
  const note = sentence.translationCorrection === null ? sentence.translationNote : "";
  return (
    <>
      <Field label={t("translation")} badge={<TranslationBadge sentence={sentence} />}>
        <TranslationText>{sentence.translation}</TranslationText>
      </Field>
      {note !== "" && (
        <Field label={t("steps.changes")}>
          <AppText variant="caption">{note}</AppText>
        </Field>
      )}
    </>
  );
}

export const STEP_CONTENT: Record<StepName, (props: Props) => ReactNode> = {
  verbs: VerbsStep,
  clauses: ClausesStep,
  subjects: SubjectsStep,
  complements: ComplementsStep,
  wordOrder: WordOrderStep,
  literal: LiteralStep,
  translation: TranslationStep,
};

const styles = StyleSheet.create({
  phrases: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  phrase: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  alignedRow: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.sm },
  column: { flex: 1 },
});
