import type { Href } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/lib/contexts/toast-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import type { PassageLink } from "@/lib/library/display-title";
import { useFindDuplicate } from "@/lib/library/use-find-duplicate";
import { usePaywall } from "@/lib/plus/use-paywall";
import { hasErrorCode } from "@/lib/services/api";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import type { SourceValues } from "./editor/source-values";
import type { SourceForm } from "./editor/use-source-form";

/** Where the student goes once generation has started. "study" hides the translation at first. */
type Destination = "translation" | "study";
type GenerationRequest = {
  values: SourceValues;
  destination: Destination;
  allowsDuplicate: boolean;
};

type Options = {
  passageId: string;
  form: SourceForm;
  /** Called once the passage holds the form's values. */
  onSaved: () => Promise<void> | void;
  /** Called when the student opens an existing passage instead. */
  onDiscarded?: () => void;
  openRoute: (href: Href) => void;
};

export type DuplicatePrompt = {
  title: string;
  onOpen: () => void;
  onIgnore: () => void;
  onClose: () => void;
};

export type Submission = {
  startGeneration: (destination: Destination) => void;
  saveDraft: () => void;
  canGenerate: boolean;
  isGenerating: boolean;
  isSavingDraft: boolean;
  errorMessage: string | null;
  duplicatePrompt: DuplicatePrompt | null;
};

/** Submits a passage that has not yet been counted against the quota. */
export function useSubmission({
  passageId,
  form,
  onSaved,
  onDiscarded,
  openRoute,
}: Options): Submission {
  const { t } = useTranslation("capture");
  const { showToast } = useToast();
  const { openPaywall } = usePaywall();
  const { createAndGenerate, saveDraft } = usePassageActions();
  const findDuplicate = useFindDuplicate();
  const [duplicate, setDuplicate] = useState<(PassageLink & { request: GenerationRequest }) | null>(
    null,
  );
  const generation = useAsyncAction(requestGeneration);

  async function requestGeneration(request: GenerationRequest): Promise<void> {
    const { values, destination, allowsDuplicate } = request;
    const checkedRequest = { ...request, allowsDuplicate: true };
    const existing = allowsDuplicate
      ? null
      : await findDuplicate(values.language, values.sourceText);
    if (existing && existing.id !== passageId)
      return setDuplicate({ ...existing, request: checkedRequest });

    try {
      await createAndGenerate({ ...values, id: passageId });
    } catch (error) {
      if (!hasErrorCode(error, "quota_exceeded")) throw error;
      return openPaywall("quota", () => generation.run(checkedRequest));
    }
    openRoute(destination === "study" ? `/passage/${passageId}/study` : `/passage/${passageId}`);
    await onSaved();
  }

  const draftSaving = useAsyncAction(async (values: SourceValues) => {
    await saveDraft({ ...values, id: passageId });
    showToast(t("submit.draftSaved"));
    openRoute("/");
    await onSaved();
  });

  return {
    startGeneration: (destination) =>
      void form.handleSubmit((values) =>
        generation.run({ values, destination, allowsDuplicate: false }),
      )(),
    saveDraft: () => void form.handleSubmit((values) => draftSaving.run(values))(),
    canGenerate: form.problem === null && !draftSaving.isPending,
    isGenerating: generation.isPending,
    isSavingDraft: draftSaving.isPending,
    errorMessage: draftSaving.errorMessage ?? generation.errorMessage,
    duplicatePrompt: duplicate && {
      title: duplicate.title,
      onClose: () => setDuplicate(null),
      onIgnore: () => generation.run(duplicate.request),
      onOpen() {
        openRoute(`/passage/${duplicate.id}`);
        onDiscarded?.();
      },
    },
  };
}
