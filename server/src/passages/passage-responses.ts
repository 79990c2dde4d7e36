import type { PassageSummary, Sentence, SentenceAnalysis } from "@chiosa/contract";
import type { PassageRow, SentenceRow } from "../db/schema";

export const EMPTY_ANALYSIS: SentenceAnalysis = {
  tokens: [],
  compoundForms: [],
  constructions: [],
  clauses: [],
  literalPhrases: [],
  translationNote: "",
};

export function toPassageSummary(row: PassageRow): PassageSummary {
  return {
    id: row.id,
    revision: row.revision,
    title: row.title,
    author: row.author,
    isFavorite: row.isFavorite,
    language: row.language,
    sourceText: row.sourceText,
    status: row.status,
    errorMessage: row.errorMessage,
    progress: row.progress,
    countedWeek: row.countedWeek,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function toSentenceFields(
  row: Omit<SentenceRow, "analysis">,
): Omit<Sentence, keyof SentenceAnalysis> {
  return {
    id: row.id,
    index: row.index,
    original: row.original,
    translation: row.translation ?? "",
    translationCorrection: row.translationCorrection,
    wordCorrections: row.wordCorrections,
  };
}

export function toSentence(row: SentenceRow): Sentence {
  return { ...toSentenceFields(row), ...(row.analysis ?? EMPTY_ANALYSIS) };
}

export type HistoryEntry<Row> = Omit<Row, "createdAt"> & { createdAt: string };

/** Converts the row of a study attempt, tutor message or quiz run (without its answer key). */
export function toHistoryEntry<Row extends { createdAt: Date }>(row: Row): HistoryEntry<Row> {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
