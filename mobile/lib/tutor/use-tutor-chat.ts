import type { Passage, TutorMessage } from "@chiosa/contract";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { useApi } from "@/lib/store/use-api";
import { useFormDraft } from "@/lib/store/use-form-draft";
import { usePassageActions } from "@/lib/store/use-passage-actions";

type Question = { id: string; text: string };

export type TutorChat = {
  messages: TutorMessage[];
  /** Kept on the device until the server has stored it with its whole answer. */
  openQuestion: Question | null;
  partialAnswer: string;
  isStreaming: boolean;
  errorMessage: string | null;
  askQuestion: (text: string) => void;
  retryQuestion: () => void;
  discardQuestion: () => void;
  stopAnswer: () => void;
};

export function useTutorChat(passage: Passage, sentenceId: string): TutorChat {
  const api = useApi();
  const { refreshPassage } = usePassageActions();
  const [lastQuestion, setLastQuestion, clearLastQuestion] = useFormDraft<Question | null>(
    `${passage.id}/tutor-question/${sentenceId}`,
    null,
  );
  const [partialAnswer, setPartialAnswer] = useState("");
  const abortController = useRef<AbortController>(null);
  const messages = passage.tutorMessages.filter((message) => message.sentenceId === sentenceId);
  const openQuestion = messages.some(({ id }) => id === lastQuestion?.id) ? null : lastQuestion;

  // Leaving the screen closes the stream, which stops the model call.
  useEffect(() => () => abortController.current?.abort(), []);

  const streaming = useAsyncAction(async (question: Question) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setLastQuestion(question);
    setPartialAnswer("");
    try {
      await api.askTutor(
        { params: { id: sentenceId }, body: question },
        { signal, onDelta: (delta) => setPartialAnswer((answer) => answer + delta) },
      );
    } catch (error) {
      if (signal.aborted) return;
      throw error;
    }
    await refreshPassage(passage.id);
    clearLastQuestion();
  });

  return {
    messages,
    openQuestion,
    partialAnswer,
    isStreaming: streaming.isPending,
    errorMessage: streaming.errorMessage,
    askQuestion: (text) => streaming.run({ id: randomUUID(), text }),
    retryQuestion: () => openQuestion && streaming.run(openQuestion),
    discardQuestion: clearLastQuestion,
    stopAnswer: () => abortController.current?.abort(),
  };
}
