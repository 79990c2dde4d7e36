import type { Language } from "@chiosa/grammar";
import { averageScores, type CatalogEntry } from "../../store/catalog-entry";
import type { LearningDocument } from "../learning-index";
import type { IndexDocuments } from "../passage-index";
import { getSchoolMonth } from "../school-year";

export const METRICS = ["passageCount", "newLemmaCount", "averageScore"] as const;
export type Metric = (typeof METRICS)[number];

export type MonthProgress = { passageCount: number; newLemmaCount: number; scores: number[] };

export type Progress = {
  /** The school years with any activity, oldest first. Each has 12 months, from September. */
  years: { schoolYear: number; months: MonthProgress[] }[];
  totals: Record<Language | "wordCount" | "lemmaCount" | "attemptCount", number>;
};

function createMonth(): MonthProgress {
  return { passageCount: 0, newLemmaCount: 0, scores: [] };
}

/** The value of `metric` over `months`. Null for the average of no scores. */
export function measureMonths(months: MonthProgress[], metric: Metric): number | null {
  if (metric === "averageScore") return averageScores(months.flatMap(({ scores }) => scores));
  return months.reduce((sum, month) => sum + month[metric], 0);
}

/** Counts the passages that have an analysis. `entries` are newest first. */
export function computeProgress(
  entries: CatalogEntry[],
  documents: IndexDocuments<LearningDocument>,
): Progress {
  const years = new Map<number, MonthProgress[]>();
  const knownLemmas = { la: new Set<string>(), grc: new Set<string>() };
  const totals = { la: 0, grc: 0, wordCount: 0, lemmaCount: 0, attemptCount: 0 };

  function getMonth(timestamp: string): MonthProgress {
    const { schoolYear, monthIndex } = getSchoolMonth(timestamp);
    const months = years.get(schoolYear) ?? Array.from({ length: 12 }, createMonth);
    years.set(schoolYear, months);
    return (months[monthIndex] ??= createMonth());
  }

  for (const { id, language, createdAt } of [...entries].reverse()) {
    const document = documents.get(id);
    if (!document || document.lemmaUses.length === 0) continue;
    const month = getMonth(createdAt);
    const knownCount = knownLemmas[language].size;
    for (const [lookupKey, , , , , count] of document.lemmaUses) {
      knownLemmas[language].add(lookupKey);
      totals.wordCount += count;
    }
    month.passageCount += 1;
    month.newLemmaCount += knownLemmas[language].size - knownCount;
    totals[language] += 1;
    totals.attemptCount += document.attempts.length;
    for (const attempt of document.attempts) getMonth(attempt.createdAt).scores.push(attempt.score);
  }
  return {
    years: [...years]
      .map(([schoolYear, months]) => ({ schoolYear, months }))
      .sort((first, second) => first.schoolYear - second.schoolYear),
    totals: { ...totals, lemmaCount: knownLemmas.la.size + knownLemmas.grc.size },
  };
}
