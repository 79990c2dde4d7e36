import type { Sentence } from "@chiosa/contract";
import { describeFeature, type Language } from "@chiosa/grammar";
import type { TFunction } from "i18next";
import { quoteTokens } from "@/lib/passage/text/written-words";
import { describeParse, listWords, type AnalyzedWord } from "@/lib/word/analyzed-word";

const MAX_QUOTED_TOKENS = 4;

export function buildWordQuestion(
  t: TFunction<"tutor">,
  language: Language,
  word: AnalyzedWord,
): string {
  return t("questions.word", { word: word.surface, parse: describeParse(language, word) });
}

/** Questions on what students most often miss: constructions, moods and oblique cases. */
export function listSuggestedQuestions(
  t: TFunction<"tutor">,
  language: Language,
  sentence: Sentence,
): string[] {
  const words = listWords(sentence).filter(({ status }) => status !== "contradicted");
  const moodWord = words.find(
    ({ features }) => features.mood === "subj" || features.mood === "opt",
  );
  const caseWord = words
    .filter(({ token }) => token.pos === "noun" && token.case && token.case !== "nom")
    .at(-1);
  const questions = sentence.constructions
    .slice(0, 2)
    .map(({ tokenIndexes, startToken, endToken }): string => {
      const quotedIndexes =
        tokenIndexes.length > MAX_QUOTED_TOKENS ? [startToken, endToken] : tokenIndexes;
      return t("questions.construction", { words: quoteTokens(sentence, quotedIndexes) });
    });
  if (moodWord)
    questions.push(
      t("questions.mood", {
        word: moodWord.surface,
        mood: describeFeature(language, moodWord.features, "mood"),
      }),
    );
  if (caseWord)
    questions.push(
      t("questions.case", {
        word: caseWord.surface,
        caseName: describeFeature(language, caseWord.features, "case"),
      }),
    );
  return [...new Set([...questions, t("questions.approach")])];
}
