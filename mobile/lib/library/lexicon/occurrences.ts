import { applyCorrections, type Passage, type Sentence, type Token } from "@chiosa/contract";
import { createLookupKey, type ConstructionType } from "@chiosa/grammar";
import type { Range } from "../search/excerpt";

export type OccurrenceTarget = { lookupKey: string } | { type: ConstructionType };
export type Occurrence = { sentence: Sentence; highlights: Range[] };

/** Consecutive tokens become one range. So do the parts of one written word. */
function mergeTokenRanges(tokens: Token[]): Range[] {
  const ranges: Range[] = [];
  tokens.forEach(({ index, start, end }, position) => {
    const range = ranges.at(-1);
    const isContinuation = tokens[position - 1]?.index === index - 1 || start < (range?.end ?? 0);
    if (range && isContinuation) range.end = end;
    else ranges.push({ start, end });
  });
  return ranges;
}

/** The sentences of `passage` that hold `target`, with the student's corrections applied. */
export function findOccurrences(passage: Passage, target: OccurrenceTarget): Occurrence[] {
  function isTarget(sentence: Sentence, { lemma, index }: Token): boolean {
    if ("lookupKey" in target) return createLookupKey(passage.language, lemma) === target.lookupKey;
    return sentence.constructions.some(
      ({ type, tokenIndexes }) => type === target.type && tokenIndexes.includes(index),
    );
  }
  return passage.sentences
    .map(applyCorrections)
    .map((sentence) => ({
      sentence,
      highlights: mergeTokenRanges(sentence.tokens.filter((token) => isTarget(sentence, token))),
    }))
    .filter(({ highlights }) => highlights.length > 0);
}
