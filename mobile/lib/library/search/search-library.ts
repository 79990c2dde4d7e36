import { createSearchKey } from "@chiosa/grammar";
import type { CatalogEntry } from "../../store/catalog-entry";
import type { IndexDocuments } from "../passage-index";
import { createPaddedKey, type SearchDocument, type SearchLine } from "./search-index";

export type LineMatch = {
  line: SearchLine;
  sentenceIndex: number;
  side: "original" | "translation";
};

export type SearchResult = {
  entry: CatalogEntry;
  /** Null when the title and author match at least as well as any sentence. */
  match: LineMatch | null;
};

type Pattern = { prefix: string; whole: string };
type ParsedQuery = { words: Pattern[]; scored: Pattern[] };

const headingKeys = new WeakMap<CatalogEntry, string>();

function getHeadingKey(entry: CatalogEntry): string {
  const key = headingKeys.get(entry) ?? createPaddedKey(`${entry.title} ${entry.author}`);
  headingKeys.set(entry, key);
  return key;
}

export function splitQuery(query: string): string[] {
  return createSearchKey(query).split(" ").filter(Boolean);
}

function parseQuery(terms: string[]): ParsedQuery {
  const createPattern = (text: string): Pattern => ({ prefix: ` ${text}`, whole: ` ${text} ` });
  const words = terms.map(createPattern);
  return { words, scored: terms.length > 1 ? [...words, createPattern(terms.join(" "))] : words };
}

/** A whole word counts twice as much as a word's start. The query as a phrase counts as a word. */
function scoreKeys(keys: string[], query: ParsedQuery): number {
  let score = 0;
  for (const { prefix, whole } of query.scored) {
    if (!keys.some((key) => key.includes(prefix))) continue;
    score += keys.some((key) => key.includes(whole)) ? 2 : 1;
  }
  return score;
}

function hasPrefix(line: SearchLine, prefix: string): boolean {
  const { originalKey, lemmaKey, translationKey } = line;
  return (
    originalKey.includes(prefix) || lemmaKey.includes(prefix) || translationKey.includes(prefix)
  );
}

function searchPassage(
  entry: CatalogEntry,
  lines: SearchLine[],
  query: ParsedQuery,
): (SearchResult & { score: number }) | null {
  const headingKey = getHeadingKey(entry);
  const hasEveryWord = query.words.every(
    ({ prefix }) => headingKey.includes(prefix) || lines.some((line) => hasPrefix(line, prefix)),
  );
  if (!hasEveryWord) return null;

  const maxScore = query.scored.length * 2;
  let score = scoreKeys([headingKey], query);
  let match: LineMatch | null = null;
  for (const [sentenceIndex, line] of lines.entries()) {
    if (score === maxScore) break;
    const originalScore = scoreKeys([line.originalKey, line.lemmaKey], query);
    const lineScore = Math.max(originalScore, scoreKeys([line.translationKey], query));
    if (lineScore <= score) continue;
    score = lineScore;
    match = { line, sentenceIndex, side: originalScore === lineScore ? "original" : "translation" };
  }
  return { entry, match, score };
}

/**
 * The passages in which each of `terms` starts a word of the title, the author, the original, a
 * lemma or the translation. Best match first; equal matches keep the order of `entries`.
 */
export function searchLibrary(
  entries: CatalogEntry[],
  documents: IndexDocuments<SearchDocument> | null,
  terms: string[],
): SearchResult[] {
  const query = parseQuery(terms);
  return entries
    .map((entry) => searchPassage(entry, documents?.get(entry.id)?.lines ?? [], query))
    .filter((result) => result !== null)
    .sort(
      (first, second) =>
        second.score - first.score || Number(first.match !== null) - Number(second.match !== null),
    );
}
