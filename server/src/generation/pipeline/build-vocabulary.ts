import { getVocabularyKey, type VocabularyEntry } from "@chiosa/contract";
import { groupBy } from "@chiosa/grammar/collections";
import type { GeneratedAnalysis } from "./types";

const MAX_MEANINGS = 3;

/** One entry for each lexeme, in order of first occurrence, with its meanings in this passage. */
export function buildVocabulary(
  analyses: Pick<GeneratedAnalysis, "tokens" | "lexemes">[],
): VocabularyEntry[] {
  const tokens = analyses.flatMap((analysis) => analysis.tokens);
  const tokensByKey = groupBy(tokens, getVocabularyKey);
  const lexemes = analyses.flatMap((analysis) => analysis.lexemes);
  const lexemeByKey = new Map(lexemes.map((lexeme) => [getVocabularyKey(lexeme), lexeme]));
  return [...lexemeByKey].map(([key, lexeme]) => {
    const meanings = tokensByKey.get(key)?.map((token) => token.meaning) ?? [];
    const meaning = [...new Set(meanings)].filter(Boolean).slice(0, MAX_MEANINGS).join("; ");
    return { ...lexeme, meaning, count: meanings.length };
  });
}
