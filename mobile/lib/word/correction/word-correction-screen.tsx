import { wordCorrectionSchema, type Passage, type Sentence } from "@chiosa/contract";
import {
  describeFeature,
  FEATURE_NAME_TERMS,
  FUNCTION_TERMS,
  LOGICAL_FUNCTIONS,
  PART_OF_SPEECH_TERMS,
  PARTS_OF_SPEECH,
} from "@chiosa/grammar";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { RowGroup } from "@/lib/components/card";
import { FormScreen } from "@/lib/components/form-screen";
import { FormTextField } from "@/lib/components/form-text-field";
import { goBack, ScreenTitle } from "@/lib/components/top-bar";
import { useDraftForm } from "@/lib/hooks/use-draft-form";
import { capitalize } from "@/lib/i18n/capitalize";
import { NoAnalysisScreen } from "@/lib/passage/passage-loader";
import type { PassageScreenProps } from "@/lib/passage/passage-route";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { findWord, type AnalyzedWord } from "../analyzed-word";
import {
  isCodeInLanguage,
  listApplicableFeatures,
  listFeatureValues,
  pickApplicableFeatures,
} from "./correction-fields";
import { PickerRow } from "./picker-row";

const resolver = zodResolver(wordCorrectionSchema);

type Props = { passage: Passage; sentence: Sentence; word: AnalyzedWord };

function WordForm({ passage: { id, language }, sentence, word }: Props): ReactNode {
  const { t } = useTranslation("word");
  const { correctWord } = usePassageActions();
  const { index, lemma, meaning, pos } = word.token;
  const initialValues = { lemma, meaning, pos, function: word.function, ...word.features };
  const { form, actions } = useDraftForm({
    draftKey: `${id}/word/${sentence.id}/${index}`,
    resolver,
    initialValues,
    onSave: (values) =>
      correctWord(id, sentence.id, index, {
        lemma: values.lemma,
        meaning: values.meaning,
        pos: values.pos,
        function: values.function,
        ...pickApplicableFeatures(values),
      }),
    onClose: goBack,
  });
  const { control, setValue } = form;
  const values = useWatch({ control, compute: (formValues) => ({ ...formValues }) });

  return (
    <FormScreen actions={actions}>
      <ScreenTitle title={t("correction.title")} subtitle={t("correction.subtitle")} />
      <AppText variant="ancientTitle" color="accent">
        {word.surface}
      </AppText>
      <RowGroup>
        <PickerRow
          label={t("fields.pos")}
          value={values.pos}
          options={PARTS_OF_SPEECH.filter((code) => isCodeInLanguage(language, code))}
          describeOption={(code) => PART_OF_SPEECH_TERMS[code]}
          onChange={(code) => setValue("pos", code)}
        />
        {listApplicableFeatures(values).map((name) => (
          <PickerRow
            key={name}
            label={FEATURE_NAME_TERMS[name]}
            value={values[name]}
            options={[...listFeatureValues(language, name), undefined]}
            describeOption={(code) =>
              describeFeature(language, { ...values, [name]: code }, name) ?? t("correction.none")
            }
            onChange={(code) => setValue(name, code)}
          />
        ))}
        <PickerRow
          label={t("fields.function")}
          value={values.function}
          options={LOGICAL_FUNCTIONS}
          describeOption={(code) => FUNCTION_TERMS[code]}
          onChange={(code) => setValue("function", code)}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="lemma"
        label={capitalize(t("fields.lemma"))}
        variant="ancientSmall"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="meaning"
        label={capitalize(t("fields.meaning"))}
        autoCapitalize="none"
      />
    </FormScreen>
  );
}

export function WordCorrectionScreen({
  passage,
  sentenceIndex = 0,
  tokenIndex = 0,
}: PassageScreenProps): ReactNode {
  const sentence = passage.sentences[sentenceIndex];
  const word = sentence && findWord(sentence, tokenIndex);
  if (!word) return <NoAnalysisScreen />;
  return <WordForm key={sentence.id} passage={passage} sentence={sentence} word={word} />;
}
