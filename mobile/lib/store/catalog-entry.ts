import type { Passage, PassageSummary } from "@chiosa/contract";
import type { ConstructionType } from "@chiosa/grammar";

const OPENING_LENGTH = 120;

/** What the library list needs of a passage. The entries of all passages are loaded at start. */
export type CatalogEntry = Pick<
  PassageSummary,
  "id" | "revision" | "title" | "author" | "isFavorite" | "language" | "status" | "createdAt"
> & {
  /** The start of the source text, on one line. */
  opening: string;
  /** The revision of the stored passage record. Null when the device has none. */
  storedRevision: number | null;
  constructionTypes: ConstructionType[];
  lastScore: number | null;
};

export function getOpening(sourceText: string): string {
  return sourceText.replace(/\s+/g, " ").slice(0, OPENING_LENGTH);
}

/** Rounded to an integer. Null when there are no scores. */
export function averageScores(scores: number[]): number | null {
  if (scores.length === 0) return null;
  return Math.round(scores.reduce((sum, score) => sum + score, 0) / scores.length);
}

/** The average of each sentence's latest study attempt. */
function computeLastScore({ studyAttempts }: Passage): number | null {
  const latestScores = new Map(studyAttempts.map(({ sentenceId, score }) => [sentenceId, score]));
  return averageScores([...latestScores.values()]);
}

/** The fields that a summary lacks keep their `previous` values until the next download. */
export function createSummaryEntry(summary: PassageSummary, previous?: CatalogEntry): CatalogEntry {
  const { id, revision, title, author, isFavorite, language, status, createdAt } = summary;
  return {
    id,
    revision,
    title,
    author,
    isFavorite,
    language,
    status,
    createdAt,
    opening: getOpening(summary.sourceText),
    storedRevision: previous?.storedRevision ?? null,
    constructionTypes: previous?.constructionTypes ?? [],
    lastScore: previous?.lastScore ?? null,
  };
}

export function createPassageEntry(passage: Passage): CatalogEntry {
  const constructions = passage.sentences.flatMap((sentence) => sentence.constructions);
  return {
    ...createSummaryEntry(passage),
    storedRevision: passage.revision,
    constructionTypes: [...new Set(constructions.map(({ type }) => type))],
    lastScore: computeLastScore(passage),
  };
}

/** A draft that is still in the outbox has revision 0 and needs no download. */
export function isNotDownloaded(entry: CatalogEntry): boolean {
  return entry.storedRevision === null && entry.revision > 0;
}

export function compareNewestFirst(first: CatalogEntry, second: CatalogEntry): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? 1 : -1;
  return first.createdAt < second.createdAt ? 1 : -1;
}
