import type { Passage, Sentence, VocabularyEntry } from "@chiosa/contract";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionLink, ActionLinkRow } from "@/lib/components/action-link";
import { useToast } from "@/lib/contexts/toast-context";
import { usePracticeLinks } from "@/lib/practice/use-practice-links";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import type { AnalyzedWord } from "./analyzed-word";

type Props = {
  passage: Passage;
  sentence: Sentence;
  word: AnalyzedWord;
  entry: VocabularyEntry | undefined;
  isHint: boolean;
};

export function WordActions({ passage, sentence, word, entry, isHint }: Props): ReactNode {
  const { t } = useTranslation("word");
  const { showError } = useToast();
  const { correctWord } = usePassageActions();
  const { openTutor } = usePracticeLinks(passage);
  const { token } = word;
  const params = { id: passage.id, sentence: sentence.index, token: token.index };
  return (
    <ActionLinkRow>
      {entry?.inflection && (
        <ActionLink
          icon="table"
          label={t("actions.inflection")}
          onPress={() => router.navigate({ pathname: "/passage/[id]/inflection", params })}
        />
      )}
      {!isHint && (
        <>
          <ActionLink
            icon="tutor"
            label={t("actions.why")}
            onPress={() => openTutor(sentence, token.index)}
          />
          <ActionLink
            icon="edit"
            label={t("actions.correct")}
            onPress={() => router.navigate({ pathname: "/passage/[id]/correct-word", params })}
          />
          {word.status === "corrected" && (
            <ActionLink
              icon="undo"
              label={t("actions.undo")}
              onPress={() =>
                void correctWord(passage.id, sentence.id, token.index, null).catch(showError)
              }
            />
          )}
        </>
      )}
    </ActionLinkRow>
  );
}
