// The server's entry to the package. Importing it loads the lexicons.
import { checkClaims } from "./check/check-claims";
import type { LanguageEngine } from "./check/language-engine";
import type { Language } from "./codes";
import { greekEngine } from "./greek/engine";
import { latinEngine } from "./latin/engine";
import { splitWords } from "./text/split-words";
import type { Lexeme, Reading, SourceToken, WordCheck, WordClaim } from "./types";

const ENGINES: Record<Language, LanguageEngine> = {
  la: latinEngine,
  grc: greekEngine,
};

/** The syntactic words of a sentence: its written words, with enclitics and crasis split. */
export function splitTokens(language: Language, sentenceText: string): SourceToken[] {
  return splitWords(language, sentenceText).flatMap(({ text, start, end }) =>
    ENGINES[language].splitWord(text).map((surface) => ({ surface, start, end })),
  );
}

/** Every parse that the lexicon has for one token, likeliest first. */
export function findReadings(language: Language, surface: string): Reading[] {
  return ENGINES[language].findReadings(surface).map(({ isRare, ...reading }) => reading);
}

/** The lexicon's entry for the claimed lemma; among homographs, the one that fits the claim. */
export function findLexeme(language: Language, claim: WordClaim): Lexeme | undefined {
  return ENGINES[language].findLexeme(claim);
}

/** True when the model must give the paradigm: the form is unknown, or has homographs. */
export function needsParadigm(language: Language, surface: string): boolean {
  return ENGINES[language].needsParadigm(surface);
}

/** One result for each claim of a sentence, in the same order. */
export function checkSentence(language: Language, claims: WordClaim[]): WordCheck[] {
  return checkClaims(ENGINES[language], claims);
}
