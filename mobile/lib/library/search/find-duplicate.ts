import { createSearchKey, type Language } from "@chiosa/grammar";
import type { CatalogEntry } from "../../store/catalog-entry";
import type { IndexDocuments } from "../passage-index";
import type { SearchDocument } from "./search-index";

const SHINGLE_LENGTH = 8;
const MAX_SHINGLE_COUNT = 100;
/** With 3% of its letters misread a text keeps 78% of its shingles. */
const MIN_SIMILARITY = 0.65;
/** A text that goes on well past the stored passage is new homework. */
const MIN_LENGTH_RATIO = 0.85;

function sampleShingles(key: string): string[] {
  const step = Math.ceil(key.length / MAX_SHINGLE_COUNT);
  const shingles: string[] = [];
  for (let start = 0; start + SHINGLE_LENGTH <= key.length; start += step) {
    shingles.push(key.slice(start, start + SHINGLE_LENGTH));
  }
  return shingles;
}

/** The ready or generating passage that contains `text`, apart from a few misread letters. */
export function findDuplicate(
  entries: CatalogEntry[],
  documents: IndexDocuments<SearchDocument>,
  { language, text }: { language: Language; text: string },
): CatalogEntry | null {
  const key = createSearchKey(text);
  const shingles = sampleShingles(key);
  let duplicate: CatalogEntry | null = null;
  let bestCount = shingles.length * MIN_SIMILARITY;
  for (const entry of entries) {
    if (entry.language !== language || !["ready", "generating"].includes(entry.status)) continue;
    const lines = documents.get(entry.id)?.lines ?? [];
    const storedKey = lines.map(({ originalKey }) => originalKey.trim()).join(" ");
    if (storedKey.length < key.length * MIN_LENGTH_RATIO) continue;
    const sharedCount = shingles.filter((shingle) => storedKey.includes(shingle)).length;
    if (sharedCount <= bestCount) continue;
    duplicate = entry;
    bestCount = sharedCount;
  }
  return duplicate;
}
