// Which entry of the lexicon a claimed lemma names.
import { areFeaturesCompatible } from "../tags";
import { startsWithCapital } from "../text/characters";
import type { Inflection, Lexeme, WordClaim } from "../types";
import { isByform } from "./byforms";
import { fitsClaim } from "./claim-fit";
import type { Match } from "./form-index";
import type { Entry } from "./lexicon/entry";
import { createSpellingKey } from "./lexicon/spelling";
import { parseParadigm, splitParadigm } from "./paradigm/parse-paradigm";
import { findMatches, isRareEntry } from "./readings";

/** A form that some dictionary uses as the headword: copiae, paratus, maior, nos, se, constat. */
function isHeadword({ entry, ending }: Match): boolean {
  const { features } = ending;
  if (features.case) return features.case === "nom" || entry.lexeme.lemma === "sui";
  const { mood, tense, person, number } = features;
  const isCitedTense = tense === "pres" || tense === "perf";
  return !mood || (mood === "ind" && isCitedTense && number === "sg" && person !== "2");
}

function parseClaimedParadigm({ pos, paradigm }: WordClaim): Inflection | undefined {
  return paradigm ? parseParadigm(pos, splitParadigm(paradigm)) : undefined;
}

/** The entries that the claimed lemma can name. The name Crassus does not name the adjective. */
export function findLemmaEntries({ lemma, pos }: WordClaim): Entry[] {
  const isName = pos === "noun" && startsWithCapital(lemma);
  const key = createSpellingKey(lemma);
  const matches = findMatches(lemma).filter(
    (match) => isHeadword(match) || createSpellingKey(match.entry.lexeme.lemma) === key,
  );
  const entries = [...new Set(matches.map((match) => match.entry))];
  return isName
    ? entries.filter(({ lexeme }) => lexeme.pos === "noun" || startsWithCapital(lexeme.lemma))
    : entries;
}

function countSharedParts(first: Inflection | undefined, second: Inflection | undefined): number {
  if (!first || !second || first.pattern !== second.pattern) return 0;
  const sharedKeys = ["stem", "perfect", "supine"].filter(
    (key) => first.stems[key]?.split("/")[0] === second.stems[key]?.split("/")[0],
  );
  return 1 + sharedKeys.length;
}

/** The first entry closest to the claim: by lemma, capital, part of speech, then paradigm. */
export function selectEntry(claim: WordClaim, entries: Entry[]): Entry | undefined {
  if (entries.length < 2) return entries[0];
  const claimedInflection = parseClaimedParadigm(claim);
  const lemmaKey = createSpellingKey(claim.lemma);
  // The adjective proximus is a degree of propior, not the noun that has the same lemma.
  const hasClaimedLemma = ({ lemma, pos }: Lexeme): boolean =>
    createSpellingKey(lemma) === lemmaKey && (pos !== "noun" || claim.pos !== "adj");
  const scores = entries.map(
    ({ lexeme }) =>
      (hasClaimedLemma(lexeme) ? 1000 : 0) +
      (startsWithCapital(lexeme.lemma) === startsWithCapital(claim.lemma) ? 100 : 0) +
      (lexeme.pos === claim.pos ? 10 : 0) +
      countSharedParts(lexeme.inflection, claimedInflection),
  );
  return entries[scores.indexOf(Math.max(...scores))];
}

/** The matches of the claim's surface among `entries`, or else as a byform of the claimed lemma. */
export function findEntryMatches(claim: WordClaim, entries: Entry[]): Match[] {
  const matches = findMatches(claim.surface);
  const exact = matches.filter((match) => entries.includes(match.entry));
  if (exact.length > 0) return exact;
  return matches.filter((match) => isByform(claim, entries, match.entry));
}

export function findLatinLexeme(claim: WordClaim): Lexeme | undefined {
  const entries = findLemmaEntries(claim);
  const matches = findEntryMatches(claim, entries);
  const fitting = matches.filter((match) => fitsClaim(claim, match));
  const closest = [fitting, matches].find((candidates) => candidates.length > 0);
  return selectEntry(claim, closest?.map((match) => match.entry) ?? entries)?.lexeme;
}

function areHomographs(first: Match, second: Match): boolean {
  const [firstLexeme, secondLexeme] = [first.entry.lexeme, second.entry.lexeme];
  return (
    firstLexeme.lemma === secondLexeme.lemma &&
    firstLexeme.pos === secondLexeme.pos &&
    firstLexeme.paradigm !== secondLexeme.paradigm &&
    (firstLexeme.pos === "verb" ||
      firstLexeme.inflection?.stems.stem !== secondLexeme.inflection?.stems.stem) &&
    areFeaturesCompatible(first.ending.features, second.ending.features)
  );
}

export function needsLatinParadigm(surface: string): boolean {
  const matches = findMatches(surface);
  const common = matches.filter((match) => !isRareEntry(surface, match));
  // A capitalized word that only spells a rare one is likely a name.
  if (matches.length === 0 || (common.length === 0 && startsWithCapital(surface))) return true;
  return common.some((first) => common.some((second) => areHomographs(first, second)));
}
