import { createLookupKey, removeDiacritics, type Language } from "@chiosa/grammar";
import { findReadings } from "@chiosa/grammar/analysis";
import { distance } from "fastest-levenshtein";
import { extractExcerpt } from "./sample-excerpt";
import { SAMPLE_ANALYSES } from "./samples";
import type { SentenceAnswers } from "./samples/sample-notation";

const MAX_MISREAD_SHARE = 0.2;

const INDEXED_SAMPLES = SAMPLE_ANALYSES.map(({ language, sentences }) => ({
  language,
  sentences,
  keys: sentences.flatMap(({ words }) => words.map(({ w }) => createLookupKey(language, w))),
}));

/** A changed letter that makes another valid word may change the meaning, so it never matches. */
function isMisreading(language: Language, key: string, sampleKey: string): boolean {
  return (
    distance(removeDiacritics(key), removeDiacritics(sampleKey)) <= 1 &&
    findReadings(language, key).length === 0
  );
}

function areKeysMatching(language: Language, keys: string[], sampleKeys: string[]): boolean {
  const differences = keys
    .map((key, index) => ({ key, sampleKey: sampleKeys[index] ?? "" }))
    .filter(({ key, sampleKey }) => key !== sampleKey);
  return (
    differences.length <= keys.length * MAX_MISREAD_SHARE &&
    differences.every(({ key, sampleKey }) => isMisreading(language, key, sampleKey))
  );
}

/** The answers for `surfaces` when they are consecutive tokens of a sample. */
export function matchSample(language: Language, surfaces: string[]): SentenceAnswers | undefined {
  const keys = surfaces.map((surface) => createLookupKey(language, surface));
  for (const sample of INDEXED_SAMPLES.filter((candidate) => candidate.language === language)) {
    for (let start = 0; start + keys.length <= sample.keys.length; start++) {
      const end = start + keys.length;
      if (areKeysMatching(language, keys, sample.keys.slice(start, end))) {
        return extractExcerpt(sample.sentences, start, end);
      }
    }
  }
  return undefined;
}
