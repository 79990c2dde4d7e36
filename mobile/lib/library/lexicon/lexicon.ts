import {
  createSearchKey,
  type ConstructionType,
  type Language,
  type PartOfSpeech,
} from "@chiosa/grammar";
import { groupBy } from "@chiosa/grammar/collections";
import { sortByLemma } from "@/lib/word/sort-by-lemma";
import type { CatalogEntry } from "../../store/catalog-entry";
import type { LearningDocument, LemmaUse } from "../learning-index";
import type { IndexDocuments } from "../passage-index";

export const LEXICON_ORDERS = ["frequency", "alphabetical", "recency"] as const;
export type LexiconOrder = (typeof LEXICON_ORDERS)[number];

/** Homographs, such as the two verbs "volo", are separate senses of one item. */
export type Sense = { paradigm: string; partsOfSpeech: PartOfSpeech[]; meanings: string[] };

/** How often something occurs, and in which passages, newest first. */
export type Usage = { count: number; passageIds: string[] };

export type LexiconItem = Usage & { lookupKey: string; lemma: string; senses: Sense[] };
export type ConstructionItem = Usage & { type: ConstructionType };

function addUse(item: LexiconItem, passageId: string, use: LemmaUse): void {
  const [, , pos, paradigm, meaning, count] = use;
  item.count += count;
  if (item.passageIds.at(-1) !== passageId) item.passageIds.push(passageId);
  let sense = item.senses.find((other) => other.paradigm === paradigm);
  if (!sense) {
    sense = { paradigm, partsOfSpeech: [], meanings: [] };
    item.senses.push(sense);
  }
  if (!sense.partsOfSpeech.includes(pos)) sense.partsOfSpeech.push(pos);
  if (meaning && !sense.meanings.includes(meaning)) sense.meanings.push(meaning);
}

/** Every lemma of `language`, or only the one with `onlyLookupKey`. `entries` are newest first. */
export function buildLexicon(
  entries: CatalogEntry[],
  documents: IndexDocuments<LearningDocument>,
  language: Language,
  onlyLookupKey?: string,
): LexiconItem[] {
  const items = new Map<string, LexiconItem>();
  const oldestFirst = entries.filter((entry) => entry.language === language).reverse();
  for (const { id } of oldestFirst) {
    for (const use of documents.get(id)?.lemmaUses ?? []) {
      const [lookupKey, lemma] = use;
      if (onlyLookupKey !== undefined && lookupKey !== onlyLookupKey) continue;
      const item = items.get(lookupKey) ?? {
        lookupKey,
        lemma,
        senses: [],
        count: 0,
        passageIds: [],
      };
      items.set(lookupKey, item);
      addUse(item, id, use);
    }
  }
  for (const item of items.values()) item.passageIds.reverse();
  return [...items.values()].reverse();
}

/** `items` are in the order of `buildLexicon`: the most recently discovered first. */
export function sortLexicon(items: LexiconItem[], order: LexiconOrder): LexiconItem[] {
  if (order === "recency") return items;
  if (order === "frequency") return [...items].sort((first, second) => second.count - first.count);
  return sortByLemma(items, ({ lemma }) => lemma);
}

const searchKeys = new WeakMap<LexiconItem, string>();

function getSearchKey(item: LexiconItem): string {
  let key = searchKeys.get(item);
  if (key === undefined) {
    const texts = item.senses.flatMap(({ paradigm, meanings }) => [paradigm, ...meanings]);
    key = ` ${createSearchKey([item.lemma, ...texts].join(" "))}`;
    searchKeys.set(item, key);
  }
  return key;
}

/** Searches lemmas, paradigms and meanings. Lemmas that start with the first term come first. */
export function searchLexicon(items: LexiconItem[], terms: string[]): LexiconItem[] {
  if (terms.length === 0) return items;
  const getRank = (item: LexiconItem): number =>
    getSearchKey(item).startsWith(` ${terms[0]}`) ? 0 : 1;
  return items
    .filter((item) => terms.every((term) => getSearchKey(item).includes(` ${term}`)))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** The most frequent first. `entries` are newest first. */
export function listConstructions(
  entries: CatalogEntry[],
  documents: IndexDocuments<LearningDocument>,
): ConstructionItem[] {
  const uses = entries.flatMap(({ id }) =>
    (documents.get(id)?.constructionTypes ?? []).map((type) => ({ id, type })),
  );
  return [...groupBy(uses, ({ type }) => type)]
    .map(([type, group]) => ({
      type,
      count: group.length,
      passageIds: [...new Set(group.map(({ id }) => id))],
    }))
    .sort((first, second) => second.count - first.count);
}
