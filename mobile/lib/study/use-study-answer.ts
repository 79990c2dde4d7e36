import { randomUUID } from "expo-crypto";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { signalOutcome } from "@/lib/practice/signal-outcome";
import { useApi } from "@/lib/store/use-api";
import { useFormDraft } from "@/lib/store/use-form-draft";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { getScoreTone } from "@/lib/theme/score-tone";

type StudyAnswer = {
  /** Undefined until the student types or retries, and again once the text is scored. */
  text: string | undefined;
  setText: (text: string) => void;
  submitText: () => void;
  isScoring: boolean;
  errorMessage: string | null;
};

/** The translation being typed for one sentence. It stays on the device until it is scored. */
export function useStudyAnswer(passageId: string, sentenceId: string): StudyAnswer {
  const api = useApi();
  const { refreshPassage } = usePassageActions();
  // The id changes with the text, so resending after a lost response stores one attempt.
  const [draft, setDraft, clearDraft] = useFormDraft<{ id: string; userText: string } | null>(
    `${passageId}/study/${sentenceId}`,
    null,
  );
  const scoring = useAsyncAction(async () => {
    if (!draft) return;
    const { score } = await api.scoreTranslation({
      params: { id: passageId },
      body: { ...draft, sentenceId },
    });
    await refreshPassage(passageId);
    clearDraft();
    signalOutcome(getScoreTone(score) === "success");
  });

  return {
    text: draft?.userText,
    setText: (userText) => setDraft({ id: randomUUID(), userText }),
    submitText: scoring.run,
    isScoring: scoring.isPending,
    errorMessage: scoring.errorMessage,
  };
}
