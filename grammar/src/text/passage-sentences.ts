import type { Language } from "../codes";
import { getElement } from "../collections";
import type { TextSpan } from "../types";
import { createTrimmedSpan, splitSentences } from "./split-sentences";
import { splitWords } from "./split-words";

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

/** The sentences that a passage stores: those of `splitSentences`, with over-long ones cut. */
export function splitPassageSentences(language: Language, text: string): TextSpan[] {
  function cutSentence(sentence: TextSpan): TextSpan[] {
    const offset = findCutOffset(language, sentence.text);
    if (offset === undefined) return [sentence];
    return [
      createTrimmedSpan(text, sentence.start, sentence.start + offset),
      ...cutSentence(createTrimmedSpan(text, sentence.start + offset, sentence.end)),
    ];
  }
  return splitSentences(language, text).flatMap(cutSentence);
}
