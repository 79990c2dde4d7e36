import type { Passage, Sentence } from "@chiosa/contract";
import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";
import { useToast } from "@/lib/contexts/toast-context";
import { usePaywall } from "@/lib/plus/use-paywall";
import { useIsOnline } from "@/lib/store/use-is-online";

type PracticeLinks = {
  openTutor: (sentence: Sentence, tokenIndex?: number) => void;
  openQuiz: () => void;
};

export function usePracticeLinks({ id, tutorMessages, quizRuns }: Passage): PracticeLinks {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requirePlus } = usePaywall();
  const { showToast } = useToast();

  /** Stored chats and quizzes stay readable offline and after Plus ends. */
  function openPlusScreen(href: Href, hasHistory: boolean): void {
    if (hasHistory) router.navigate(href);
    else if (isOnline) requirePlus(() => router.navigate(href));
    else showToast(t("offline"));
  }

  return {
    openTutor: (sentence, token) =>
      openPlusScreen(
        { pathname: "/passage/[id]/tutor", params: { id, sentence: sentence.index, token } },
        tutorMessages.some(({ sentenceId }) => sentenceId === sentence.id),
      ),
    openQuiz: () =>
      openPlusScreen({ pathname: "/passage/[id]/quiz", params: { id } }, quizRuns.length > 0),
  };
}
