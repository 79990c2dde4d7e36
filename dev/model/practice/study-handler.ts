import { createSearchKey } from "@chiosa/grammar";
import type { StudyAnswer, StudyData } from "@chiosa/server/practice/study/score-translation";
import { NO_MODEL_NOTICE } from "../engine-answers";

const STEM_LENGTH = 4;
const MAX_ISSUES_PER_CATEGORY = 2;

type Issue = StudyAnswer["errori"][number];

/** The longer words of `text`, by their first letters. */
function indexWordsByStem(text: string): Map<string, string> {
  const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => word.length >= STEM_LENGTH);
  return new Map(words.map((word) => [createSearchKey(word).slice(0, STEM_LENGTH), word]));
}

/** Scores by the words shared with the translation and the tokens' meanings. It ignores syntax. */
export function answerStudy({
  traduzione: translation,
  parole: words,
  risposta: userText,
}: StudyData): StudyAnswer {
  if (translation === NO_MODEL_NOTICE) {
    return {
      punteggio: 0,
      errori: [
        {
          brano: "",
          tipo: "omissione",
          parola: 0,
          problema: "Questa traduzione non è stata valutata.",
          suggerimento: NO_MODEL_NOTICE,
        },
      ],
    };
  }
  const writtenWords = indexWordsByStem(userText);
  const expectedWords = indexWordsByStem(translation);
  const findSourceNumber = (stem: string): number =>
    words.find((word) => indexWordsByStem(word.significato).has(stem))?.n ?? 0;

  const additions = [...writtenWords]
    .filter(([stem]) => !expectedWords.has(stem) && findSourceNumber(stem) === 0)
    .map(([, word]): Issue => ({
      brano: word,
      tipo: "lessico",
      parola: 0,
      problema: `«${word}» non corrisponde al significato di nessuna parola della frase.`,
      suggerimento: "Tocca le parole del testo per vederne il significato.",
    }));
  const omissions = [...expectedWords]
    .filter(([stem]) => !writtenWords.has(stem))
    .map(([stem, word]): Issue => ({
      brano: "",
      tipo: "omissione",
      parola: findSourceNumber(stem),
      problema: "Nella tua traduzione manca una parola.",
      suggerimento: `«${word}»`,
    }));

  const wordCount = Math.max(1, writtenWords.size + expectedWords.size);
  return {
    punteggio: Math.round(100 * (1 - (additions.length + omissions.length) / wordCount)),
    errori: [additions, omissions].flatMap((issues) => issues.slice(0, MAX_ISSUES_PER_CATEGORY)),
  };
}
