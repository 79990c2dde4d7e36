import { getVocabularyKey, type VocabularyEntry } from "@chiosa/contract";
import type { GeneratedAnalysis } from "./types";

const MAX_MEANINGS = 3;

/** One entry for each lexeme, in order of first occurrence, with its meanings in this passage. */
export function buildVocabulary(
  analyses: Pick<GeneratedAnalysis, "tokens" | "lexemes">[],
): VocabularyEntry[] {
  const meaningsByKey = new Map<string, string[]>();
  for (const token of analyses.flatMap((analysis) => analysis.tokens)) {
    const key = getVocabularyKey(token);
    const meanings = meaningsByKey.get(key) ?? [];
    meanings.push(token.meaning);
    meaningsByKey.set(key, meanings);
  }
  const lexemes = analyses.flatMap((analysis) => analysis.lexemes);
  const lexemeByKey = new Map(lexemes.map((lexeme) => [getVocabularyKey(lexeme), lexeme]));
  return [...lexemeByKey].map(([key, lexeme]) => {
    const meanings = meaningsByKey.get(key) ?? [];
    const meaning = [...new Set(meanings)].filter(Boolean).slice(0, MAX_MEANINGS).join("; ");
    return { ...lexeme, meaning, count: meanings.length };
  });
}
