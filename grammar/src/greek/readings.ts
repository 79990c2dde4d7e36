import type { FormReading } from "../check/language-engine";
import { formatTag } from "../tags";
import { memoizeBounded } from "./bounded-cache";
import { listSpellings } from "./elision";
import { keepMostPrecise, type Match, matchEntry, PRECISION } from "./entry";
import { findCompoundsByForm } from "./lexicon/compounds";
import { findEntriesByStem, getEntryRank } from "./lexicon/lexicon";

/** No Greek word is longer, and a search takes more than linear time. */
export const MAX_WORD_LENGTH = 60;

/** How much each feature lowers the likelihood of a reading. */
const FEATURE_PENALTIES: Partial<Record<string, number>> = {
  du: 8,
  voc: 5,
  imp: 3,
  opt: 3,
  subj: 2,
  "2": 2,
  "1": 1,
  fut: 1,
};
const RARE_PENALTY = 6;

function isRare({ isRare, features }: Match): boolean {
  return isRare || features.number === "du" || (features.case === "voc" && "mood" in features);
}

function getPenalty(match: Match): number {
  const codes = Object.values(match.features).filter(
    (code) => match.entry.lexeme.pos === "verb" || code !== match.features.person,
  );
  const penalty = codes.reduce((sum, code) => sum + (FEATURE_PENALTIES[code] ?? 0), 0);
  return penalty + (match.isRare ? RARE_PENALTY : 0);
}

/** Likeliest first. */
export function sortMatches(matches: Match[]): Match[] {
  return [...matches].sort(
    (first, second) =>
      getPenalty(first) - getPenalty(second) ||
      getEntryRank(first.entry) - getEntryRank(second.entry),
  );
}

function isListed({ entry }: Match): boolean {
  return entry.lexeme.paradigmSource === "lexicon";
}

/** The cells of the lexicon that a surface matches best, likeliest first. */
export const searchLexicon = memoizeBounded((surface): Match[] => {
  if (surface.length > MAX_WORD_LENGTH) return [];
  const matches = keepMostPrecise(
    listSpellings(surface).flatMap((spelling) =>
      [...findEntriesByStem(spelling.letters), ...findCompoundsByForm(spelling)].flatMap((entry) =>
        matchEntry(entry, spelling),
      ),
    ),
  );
  // Prefixes combine freely, so an unlisted compound is only a last resort.
  return sortMatches(matches.some(isListed) ? matches.filter(isListed) : matches);
});

/** True when the surface, with its accent, is a usual form of a listed word. */
export function isListedForm(surface: string): boolean {
  return searchLexicon(surface).some(
    (match) => match.precision === PRECISION.exact && isListed(match),
  );
}

export function convertToReadings(matches: Match[]): FormReading[] {
  const readings = new Map<string, FormReading>();
  for (const match of matches) {
    const { lemma, pos } = match.entry.lexeme;
    const key = `${lemma} ${pos} ${formatTag(match.features)}`;
    if (readings.has(key)) continue;
    readings.set(key, { lemma, pos, ...match.features, ...(isRare(match) && { isRare: true }) });
  }
  return [...readings.values()];
}
