import { getVocabularyKey, type Passage, type Token } from "@chiosa/contract";
import { sortByLemma } from "@/lib/word/sort-by-lemma";

export const VOCABULARY_ORDERS = ["text", "alphabetical", "frequency"] as const;
export type VocabularyOrder = (typeof VOCABULARY_ORDERS)[number];

export type VocabularyItem = {
  /** The first occurrence of the lemma, in the sentence at `sentenceIndex`. */
  token: Token;
  sentenceIndex: number;
  meaning: string;
  count: number;
};

/** Counted from the tokens, because the stored vocabulary does not reflect the student's corrections. */
export function listVocabularyItems(
  { sentences, vocabulary }: Pick<Passage, "sentences" | "vocabulary">,
  order: VocabularyOrder,
): VocabularyItem[] {
  const meanings = new Map(vocabulary.map((entry) => [getVocabularyKey(entry), entry.meaning]));
  const itemsByKey = new Map<string, VocabularyItem>();
  for (const sentence of sentences) {
    for (const token of sentence.tokens) {
      const key = getVocabularyKey(token);
      const item = itemsByKey.get(key) ?? {
        token,
        sentenceIndex: sentence.index,
        meaning: meanings.get(key) ?? token.meaning,
        count: 0,
      };
      item.count++;
      if (sentence.wordCorrections.some(({ tokenIndex }) => tokenIndex === token.index)) {
        item.meaning = token.meaning;
      }
      itemsByKey.set(key, item);
    }
  }

  const items = [...itemsByKey.values()];
  if (order === "frequency") items.sort((first, second) => second.count - first.count);
  if (order === "alphabetical") return sortByLemma(items, ({ token }) => token.lemma);
  return items;
}
