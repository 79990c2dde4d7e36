import { memoizeBounded } from "../bounded-cache";
import type { FormReading } from "../check/language-engine";
import { formatTag } from "../tags";
import { hasAccent } from "./accent";
import { listSpellings } from "./elision";
import { keepMostPrecise, type Match, PRECISION } from "./entry";
import { matchListedCompounds, matchUnlistedCompounds } from "./lexicon/compounds";
import { getEntryRank, matchListedEntries } from "./lexicon/lexicon";
import { isCapitalized } from "./spelling";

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

/** An accent that differs more often shows another word than a misprint. */
function isRare({ isRare, features, precision, spelling }: Match): boolean {
  if (isRare || (precision !== PRECISION.exact && hasAccent(spelling.key))) return true;
  return features.number === "du" || (features.case === "voc" && features.mood !== undefined);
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

function isExact({ precision }: Match): boolean {
  return precision === PRECISION.exact;
}

/** The cells of the lexicon that a surface matches best, likeliest first. */
export const searchLexicon = memoizeBounded((surface): Match[] => {
  if (surface.length > MAX_WORD_LENGTH) return [];
  const spellings = listSpellings(surface);
  const listed = spellings
    .flatMap((spelling) => [...matchListedEntries(spelling), ...matchListedCompounds(spelling)])
    .filter((match) => isExact(match) || !match.isRare);
  // Prefixes combine freely, so an unlisted compound is only a last resort.
  const unlisted = listed.some(isExact)
    ? []
    : spellings.flatMap(matchUnlistedCompounds).filter(isExact);
  const matches = keepMostPrecise([...listed, ...unlisted]);
  const sameCase = matches.filter(
    ({ entry }) => entry.traits.includes("proper") === isCapitalized(surface),
  );
  return sortMatches(sameCase.length > 0 ? sameCase : matches);
});

/** True when the surface, with its accent, is a form of a listed word. */
export function isListedForm(surface: string): boolean {
  return searchLexicon(surface).some((match) => isExact(match) && isListed(match));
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
