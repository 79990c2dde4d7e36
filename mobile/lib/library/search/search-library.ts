import { createSearchKey } from "@chiosa/grammar";
import type { CatalogEntry } from "../../store/catalog-entry";
import type { IndexDocuments } from "../passage-index";
import { createPaddedKey, type SearchDocument, type SearchLine } from "./search-index";

export type LineMatch = {
  line: SearchLine;
  sentenceIndex: number;
  side: "original" | "translation";
};

/** Keeps a tie-break, of at most 2 points, below the value of one point. */
const TIE_BREAK_WEIGHT = 0.25;

const headingKeys = new WeakMap<CatalogEntry, string>();

function getHeadingKey(entry: CatalogEntry): string {
  const key = headingKeys.get(entry) ?? createPaddedKey(`${entry.title} ${entry.author}`);
  headingKeys.set(entry, key);
  return key;
}

export function splitQuery(query: string): string[] {
  return createSearchKey(query).split(" ").filter(Boolean);
}

/** 2 if `keys` hold `text` as whole words, 1 if they hold it at the start of a word, else 0. */
function scoreText(keys: string[], text: string): number {
  if (!keys.some((key) => key.includes(` ${text}`))) return 0;
  return keys.some((key) => key.includes(` ${text} `)) ? 2 : 1;
}

/** Each term counts, and so do all of them as a phrase. */
function scoreKeys(keys: string[], terms: string[]): number {
  return [...terms, terms.join(" ")].reduce((score, text) => score + scoreText(keys, text), 0);
}

/** 0 unless every term matches. A match of the title or author breaks a tie. */
function scorePassage(
  entry: CatalogEntry,
  document: SearchDocument | undefined,
  terms: string[],
): number {
  const headingKey = getHeadingKey(entry);
  let score = 0;
  for (const term of terms) {
    const termScore = scoreText([headingKey, document?.wordsByInitial[term.charAt(0)] ?? ""], term);
    if (termScore === 0) return 0;
    score += termScore;
  }
  const phrase = terms.join(" ");
  if (terms.length > 1) {
    const lineKeys =
      document?.lines.flatMap((line) => [line.originalKey, line.translationKey]) ?? [];
    score += scoreText([headingKey, ...lineKeys], phrase);
  }
  return score + scoreText([headingKey], phrase) * TIE_BREAK_WEIGHT;
}

/**
 * The passages in which each of `terms` starts a word of the title, the author, the original, a
 * lemma or the translation. Best match first; equal matches keep the order of `entries`.
 */
export function searchLibrary(
  entries: CatalogEntry[],
  documents: IndexDocuments<SearchDocument> | null,
  terms: string[],
): CatalogEntry[] {
  return entries
    .map((entry) => ({ entry, score: scorePassage(entry, documents?.get(entry.id), terms) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ entry }) => entry);
}

/** The best sentence of a found passage. Null when its title and author match at least as well. */
export function findLineMatch(
  entry: CatalogEntry,
  document: SearchDocument | undefined,
  terms: string[],
): LineMatch | null {
  let bestScore = scoreKeys([getHeadingKey(entry)], terms);
  let match: LineMatch | null = null;
  for (const [sentenceIndex, line] of document?.lines.entries() ?? []) {
    const originalScore = scoreKeys([line.originalKey, line.lemmaKey], terms);
    const score = Math.max(originalScore, scoreKeys([line.translationKey], terms));
    if (score <= bestScore) continue;
    bestScore = score;
    match = { line, sentenceIndex, side: originalScore === score ? "original" : "translation" };
  }
  return match;
}
