import type { Passage, Sentence } from "@chiosa/contract";
import { createLookupKey, createSearchKey, splitPassageSentences } from "@chiosa/grammar";
import { groupBy } from "@chiosa/grammar/collections";
import { defineIndex } from "../passage-index";

/** Each key has a space at both ends, so " " + term finds a word by its start. */
export type SearchLine = {
  original: string;
  translation: string;
  /** The translation is the student's own. */
  isCorrected: boolean;
  originalKey: string;
  translationKey: string;
  /** One word for each token. */
  lemmaKey: string;
  /** The offset in `original` of each token. */
  tokenStarts: number[];
};

export type SearchDocument = {
  /** One for each sentence, in order. */
  lines: SearchLine[];
  /** The distinct words of all keys, by first letter, so a term is sought among only a few. */
  wordsByInitial: Record<string, string>;
  /** The exact lookup keys of the lemmas, each between two "|". */
  lemmas: string;
};

export function createPaddedKey(text: string): string {
  return ` ${createSearchKey(text)} `;
}

function buildLine(
  sentence: Pick<Sentence, "original" | "translation" | "translationCorrection" | "tokens">,
): SearchLine {
  const { original, translation, tokens } = sentence;
  const lemmaKeys = tokens.map(({ lemma }) => createSearchKey(lemma).replaceAll(" ", ""));
  return {
    original,
    translation,
    isCorrected: sentence.translationCorrection !== null,
    originalKey: createPaddedKey(original),
    translationKey: createPaddedKey(translation),
    lemmaKey: ` ${lemmaKeys.join(" ")} `,
    tokenStarts: tokens.map(({ start }) => start),
  };
}

function groupWordsByInitial(lines: SearchLine[]): Record<string, string> {
  const keys = lines.map((line) => line.originalKey + line.lemmaKey + line.translationKey);
  const groups = groupBy(new Set(keys.join("").match(/\S+/g)), (word) => word.charAt(0));
  return Object.fromEntries(
    [...groups].map(([initial, words]) => [initial, ` ${words.join(" ")} `]),
  );
}

export function buildSearchDocument({ language, sourceText, sentences }: Passage): SearchDocument {
  const untranslatedSentences = splitPassageSentences(language, sourceText)
    .filter(({ text }) => !sentences.some(({ original }) => original === text))
    .map(({ text }) => ({
      original: text,
      translation: "",
      translationCorrection: null,
      tokens: [],
    }));
  const lemmas = new Set(sentences.flatMap(({ tokens }) => tokens.map(({ lemma }) => lemma)));
  const lines = [...sentences, ...untranslatedSentences].map(buildLine);
  return {
    lines,
    wordsByInitial: groupWordsByInitial(lines),
    lemmas: `|${[...lemmas].map((lemma) => createLookupKey(language, lemma)).join("|")}|`,
  };
}

export const getSearchIndex = defineIndex({
  name: "search",
  version: 1,
  buildDocument: buildSearchDocument,
});
