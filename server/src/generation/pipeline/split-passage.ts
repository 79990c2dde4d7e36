import { splitSentences, splitWords, type Language } from "@chiosa/grammar";
import { splitTokens } from "@chiosa/grammar/analysis";
import { getElement } from "./get-element";
import type { SourceSentence } from "./types";

/** Longer than almost any classical period. It bounds the size of one structure call. */
export const MAX_SENTENCE_WORDS = 120;
const MIN_PART_WORDS = 30;

/** Where a long sentence is cut, best first. The cut is at the end of the match. */
const BOUNDARY_PATTERNS = [/[.!?…]\S*\s/, /[;:·\u0387\u037E]\S*\s/, /,\S*\s/, /\n/, /\s/];

function findCutOffset(language: Language, text: string): number | undefined {
  const words = splitWords(language, text);
  if (words.length <= MAX_SENTENCE_WORDS) return undefined;
  const lastIndex = Math.min(MAX_SENTENCE_WORDS, words.length - MIN_PART_WORDS);
  for (const pattern of BOUNDARY_PATTERNS) {
    for (let index = lastIndex; index >= MIN_PART_WORDS; index--) {
      const gapStart = getElement(words, index - 1).end;
      const match = pattern.exec(text.slice(gapStart, getElement(words, index).start));
      if (match) return gapStart + match.index + match[0].length;
    }
  }
  return getElement(words, lastIndex).start;
}

function splitLongSentence(language: Language, text: string): string[] {
  const offset = findCutOffset(language, text);
  if (offset === undefined) return [text];
  const remainder = text.slice(offset).trimStart();
  return [text.slice(0, offset).trimEnd(), ...splitLongSentence(language, remainder)];
}

/** The sentences that `generatePassage` returns for `sourceText`, with their tokens. */
export function splitPassage(language: Language, sourceText: string): SourceSentence[] {
  return splitSentences(language, sourceText)
    .flatMap((sentence) => splitLongSentence(language, sentence.text))
    .map((original, index) => ({ index, original, tokens: splitTokens(language, original) }));
}
