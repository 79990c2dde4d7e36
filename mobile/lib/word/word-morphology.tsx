import type { VocabularyEntry } from "@chiosa/contract";
import { describeFeature, FEATURE_NAME_TERMS, FEATURE_NAMES, type Language } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { Field, FieldRow } from "@/lib/components/field";
import type { AnalyzedWord } from "./analyzed-word";
import { formatParadigm } from "./format-paradigm";
import { ReadingLine } from "./reading-line";

type Props = { language: Language; word: AnalyzedWord; entry: VocabularyEntry | undefined };

/** The parse field by field. A feature that does not apply is left out. */
export function WordMorphology({ language, word, entry }: Props): ReactNode {
  const { t } = useTranslation("word");
  const { lemma, paradigm, fullForm } = word.token;
  const isParadigmGenerated = entry?.paradigmSource === "model";
  return (
    <>
      <FieldRow>
        {FEATURE_NAMES.filter((name) => word.features[name]).map((name) => (
          <Field key={name} label={FEATURE_NAME_TERMS[name]}>
            <AppText>{describeFeature(language, word.features, name)}</AppText>
          </Field>
        ))}
        {fullForm !== undefined && (
          <Field label={t("fields.fullForm")}>
            <AppText variant="ancientSmall">{fullForm}</AppText>
          </Field>
        )}
        <Field label={t("fields.lemma")}>
          <AppText variant="ancientSmall">{lemma}</AppText>
        </Field>
        {paradigm !== lemma && (
          <Field label={t(isParadigmGenerated ? "fields.generatedParadigm" : "fields.paradigm")}>
            <AppText variant="ancientSmall">{formatParadigm(paradigm)}</AppText>
          </Field>
        )}
      </FieldRow>
      {word.members.length > 1 && word.status !== "corrected" && (
        <Field label={t("fields.compound")}>
          {word.members.map((member) => (
            <ReadingLine
              key={member.index}
              language={language}
              label={member.surface}
              reading={member}
            />
          ))}
        </Field>
      )}
    </>
  );
}
