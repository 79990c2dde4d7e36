import { splitPassageSentences, type Language } from "@chiosa/grammar";
import { splitTokens } from "@chiosa/grammar/analysis";
import type { SourceSentence } from "./types";

/** The sentences that `generatePassage` returns for `sourceText`, with their tokens. */
export function splitPassage(language: Language, sourceText: string): SourceSentence[] {
  return splitPassageSentences(language, sourceText).map(({ text }, index) => ({
    index,
    original: text,
    tokens: splitTokens(language, text),
  }));
}
