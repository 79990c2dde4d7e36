import { memoizeBounded } from "../bounded-cache";
import type { FormReading } from "../check/language-engine";
import type { FeatureValue } from "../codes";
import { startsWithCapital } from "../text/characters";
import { createFormIndex, type Match } from "./form-index";
import { findAbbreviatedEntries } from "./lexicon/abbreviations";
import { LEXICON } from "./lexicon/lexicon";
import { listGenders } from "./traits";

/** Entries of this rank or above are not offered as other readings of a form. */
const RARE_RANK = 4;
const RARE_ENDING_PENALTY = 2.5;
const SPELLING_PENALTY = 4;

/** Added to the entry's rank, so that the usual features of prose come first. */
const FEATURE_PENALTIES: Partial<Record<FeatureValue, number>> = {
  acc: 0.1,
  abl: 0.2,
  gen: 0.3,
  dat: 0.5,
  loc: 0.6,
  voc: 1.5,
  1: 0.6,
  2: 0.7,
  imp: 0.8,
  subj: 0.1,
  fut: 0.2,
  futperf: 0.3,
  pass: 0.1,
  dep: 0.1,
  supine: 1.5,
};

const findLexiconMatches = createFormIndex(LEXICON);

function findUnsortedMatches(surface: string): Match[] {
  const matches = findLexiconMatches(surface);
  // An abbreviation shows no case, and is the rare reading of a word such as Non or Id.
  const ending = { text: "", features: {}, isRare: matches.some(({ entry }) => entry.rank <= 1) };
  return [
    ...matches,
    ...findAbbreviatedEntries(surface).map((entry) => ({ entry, stem: surface, ending })),
  ];
}

function countLetterV(text: string): number {
  return text.split("v").length - 1;
}

/** The entry's rank, raised when the spelling speaks against it: volvit is not voluit. */
function getEntryPenalty(surface: string, { entry, stem, ending }: Match): number {
  const isNameInLowerCase = /^[A-Z]/.test(entry.lexeme.lemma) && !startsWithCapital(surface);
  const hasExtraV =
    surface.includes("v") && countLetterV(surface) > countLetterV(stem + ending.text);
  return entry.rank + (isNameInLowerCase || hasExtraV ? SPELLING_PENALTY : 0);
}

function getPenalty(surface: string, match: Match): number {
  const { features, isRare } = match.ending;
  let penalty = getEntryPenalty(surface, match) + (isRare ? RARE_ENDING_PENALTY : 0);
  for (const value of Object.values(features)) penalty += FEATURE_PENALTIES[value] ?? 0;
  return penalty;
}

/** Every match of `surface` in the lexicon, likeliest first. */
export const findMatches = memoizeBounded((surface): readonly Match[] =>
  findUnsortedMatches(surface)
    .map((match) => ({ match, penalty: getPenalty(surface, match) }))
    .sort((first, second) => first.penalty - second.penalty)
    .map(({ match }) => match),
);

export function isRareEntry(surface: string, match: Match): boolean {
  return getEntryPenalty(surface, match) >= RARE_RANK;
}

export function isCommonForm(surface: string): boolean {
  return findMatches(surface).some((match) => !isRareEntry(surface, match) && !match.ending.isRare);
}

/** A noun of common gender gives one reading for each gender. */
export function listMatchReadings({ entry, ending }: Match, isRare = ending.isRare): FormReading[] {
  const { lemma, pos, inflection } = entry.lexeme;
  const { case: grammaticalCase, degree } = ending.features;
  if (degree && !grammaticalCase) return [{ lemma, pos: "adv", degree, isRare }];
  const reading = { lemma, pos, ...ending.features, isRare };
  const genders = inflection && !reading.gender ? listGenders(inflection) : [];
  return genders.length > 0 ? genders.map((gender) => ({ ...reading, gender })) : [reading];
}

/** The lexicon lists many words twice, as byforms or as nouns: honos beside honor, bona beside bonus. */
function repeatsMatch(match: Match, likelier: Match): boolean {
  return (
    match.entry !== likelier.entry &&
    match.entry.lexeme.pos !== "verb" &&
    match.entry.rank > 0 &&
    match.ending.features.case !== undefined &&
    match.ending.features.case === likelier.ending.features.case &&
    match.ending.text === likelier.ending.text
  );
}

/** A less common word that only happens to spell a basic one: castra from castro, eris from era. */
function isMarginalMatch({ entry, ending }: Match, likelier: Match): boolean {
  const { case: grammaticalCase, mood, person } = ending.features;
  const isInflected = grammaticalCase !== undefined || mood !== undefined;
  const spellsBasicWord = likelier.entry.rank <= 1 && !likelier.ending.isRare;
  const minRank = person === "1" || person === "2" ? 2 : 3;
  return isInflected && spellsBasicWord && entry.rank >= minRank;
}

export function findLatinReadings(surface: string): FormReading[] {
  return findMatches(surface).flatMap((match, index, matches) => {
    const isRare =
      match.ending.isRare ||
      match.ending.features.case === "voc" ||
      isRareEntry(surface, match) ||
      matches
        .slice(0, index)
        .some((likelier) => repeatsMatch(match, likelier) || isMarginalMatch(match, likelier));
    return listMatchReadings(match, isRare);
  });
}
