// The server's entry to the package. Importing it loads the lexicons.
import { checkClaims } from "./check/check-claims";
import type { LanguageEngine } from "./check/language-engine";
import type { Language } from "./codes";
import { latinEngine } from "./latin/engine";
import { splitWords } from "./text/split-words";
import type { Lexeme, Reading, SourceToken, WordCheck, WordClaim } from "./types";

const ENGINES: Partial<Record<Language, LanguageEngine>> = {
  la: latinEngine,
};

function getEngine(language: Language): LanguageEngine {
  const engine = ENGINES[language];
  if (!engine) throw new RangeError(`No engine is registered for language "${language}"`);
  return engine;
}

/** The syntactic words of a sentence: its written words, with enclitics and crasis split. */
export function splitTokens(language: Language, sentenceText: string): SourceToken[] {
  return splitWords(language, sentenceText).flatMap(({ text, start, end }) =>
    getEngine(language)
      .splitWord(text)
      .map((surface) => ({ surface, start, end })),
  );
}

/** Every parse that the lexicon has for one token, likeliest first. */
export function findReadings(language: Language, surface: string): Reading[] {
  return getEngine(language)
    .findReadings(surface)
    .map(({ isRare, ...reading }) => reading);
}

/** The lexicon's entry for the claimed lemma; among homographs, the one that fits the claim. */
export function findLexeme(language: Language, claim: WordClaim): Lexeme | undefined {
  return getEngine(language).findLexeme(claim);
}

/** True when the model must give the paradigm: the form is unknown, or has homographs. */
export function needsParadigm(language: Language, surface: string): boolean {
  return getEngine(language).needsParadigm(surface);
}

/** One result for each claim of a sentence, in the same order. */
export function checkSentence(language: Language, claims: WordClaim[]): WordCheck[] {
  return checkClaims(getEngine(language), claims);
}
