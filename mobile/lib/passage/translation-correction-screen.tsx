import { translationSchema, type Sentence } from "@chiosa/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { FormScreen } from "@/lib/components/form-screen";
import { FormTextField } from "@/lib/components/form-text-field";
import { goBack, ScreenTitle } from "@/lib/components/top-bar";
import { useToast } from "@/lib/contexts/toast-context";
import { useDraftForm } from "@/lib/hooks/use-draft-form";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { NoAnalysisScreen } from "./passage-loader";
import type { PassageScreenProps } from "./passage-route";

const resolver = zodResolver(z.object({ translation: translationSchema }));

function TranslationForm({
  passageId,
  sentence,
}: {
  passageId: string;
  sentence: Sentence;
}): ReactNode {
  const { t } = useTranslation("passage");
  const { showError } = useToast();
  const { correctTranslation } = usePassageActions();
  const { form, actions } = useDraftForm({
    draftKey: `${passageId}/translation/${sentence.id}`,
    resolver,
    initialValues: { translation: sentence.translation },
    async onSave({ translation }) {
      // An untouched translation is still the model's, and keeps its label.
      if (translation === sentence.translation) return;
      await correctTranslation(passageId, sentence.id, translation);
    },
    onClose: goBack,
  });
  return (
    <FormScreen actions={actions}>
      <ScreenTitle
        title={t("actions.correctTranslation")}
        subtitle={t("translationCorrection.subtitle")}
      />
      <AppText variant="ancientSmall">{sentence.original}</AppText>
      <FormTextField
        multiline
        control={form.control}
        name="translation"
        label={t("translationCorrection.field")}
        style={{ minHeight: 180 }}
      />
      {sentence.translationCorrection !== null && (
        <Button
          variant="secondary"
          icon="undo"
          label={t("translationCorrection.undo")}
          onPress={() =>
            void correctTranslation(passageId, sentence.id, null).then(actions.onCancel, showError)
          }
        />
      )}
    </FormScreen>
  );
}

export function TranslationCorrectionScreen({
  passage,
  sentenceIndex = 0,
}: PassageScreenProps): ReactNode {
  const sentence = passage.sentences[sentenceIndex];
  if (!sentence) return <NoAnalysisScreen />;
  return <TranslationForm key={sentence.id} passageId={passage.id} sentence={sentence} />;
}
