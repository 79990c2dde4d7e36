import type { FormCheck } from "../check/language-engine";
import { areFeaturesCompatible } from "../tags";
import type { WordClaim } from "../types";
import {
  arePartsInterchangeable,
  createClaimedLexeme,
  createModelEntry,
  findKnownEntries,
  isListedAs,
  isListedLemma,
  matchGuessedEntries,
} from "./claimed-entries";
import { isSuppletiveForm, listFeaturesByUse } from "./conventions";
import { listSpellings, type Spelling } from "./elision";
import { type Entry, type Match, matchEntries, PRECISION } from "./entry";
import { canEndingExpressClaim } from "./possible-endings";
import {
  convertToReadings,
  isListedForm,
  MAX_WORD_LENGTH,
  searchLexicon,
  sortMatches,
} from "./readings";
import { createWordKey } from "./word-key";

/** A deponent's aorist in -θην may be called middle, and ἐχάρην or ἐρρύην active. */
function fitsVoice(claim: WordClaim, { features, entry }: Match): boolean {
  const [claimed, actual] = [claim.voice, features.voice];
  if (claimed === undefined || actual === undefined || claimed === actual) return true;
  if (claimed === "act")
    return features.tense === "aor" && actual === "pass" && entry.traits.includes("active");
  if (actual === "act") return false;
  if (claimed === "mp" || claimed === "dep" || actual === "mp") return true;
  return actual === "pass" && [claim.lemma, entry.lexeme.lemma].some((lemma) => /μαι$/.test(lemma));
}

/**
 * A participle may serve as a noun (ὁ ἄρχων), an oblique case as an adverb (πολύ, ἰδίᾳ), an
 * accusative as a preposition (χάριν) and an imperative as an interjection (ἄγε).
 */
function fitsPartOfSpeech({ pos }: WordClaim, { features, entry }: Match): boolean {
  if (arePartsInterchangeable(pos, entry.lexeme.pos)) return true;
  if (features.mood === "imp") return pos === "interj" || pos === "particle";
  if (features.case === undefined) return false;
  if (pos === "prep") return features.case === "acc";
  return pos === "adv" ? features.case !== "nom" : pos === "noun" || pos === "adj";
}

function fitsClaim(claim: WordClaim, match: Match): boolean {
  const { features } = match;
  // A finite form has no case, and a participle or an infinitive no person.
  const hasForeignFeature =
    features.mood !== undefined &&
    ((claim.case !== undefined && features.person !== undefined) ||
      (claim.person !== undefined && features.person === undefined));
  return (
    !hasForeignFeature &&
    fitsPartOfSpeech(claim, match) &&
    fitsVoice(claim, match) &&
    areFeaturesCompatible(claim, { ...features, voice: undefined })
  );
}

const COMBINING_MARK = /[\u0300-\u036f]/;

/** The offset of the last `letterCount` letters, whether or not their marks are precomposed. */
function findEndingStart(surface: string, letterCount: number): number | undefined {
  let start = surface.length;
  for (let remaining = letterCount; remaining > 0 && start > 0; start -= 1) {
    if (!COMBINING_MARK.test(surface.charAt(start - 1))) remaining -= 1;
  }
  return letterCount > 0 && start > 0 ? start : undefined;
}

function describeMatch(surface: string, match: Match): Partial<FormCheck> {
  const { fullForm } = match.spelling;
  if (fullForm !== undefined) return { fullForm };
  const endingStart = findEndingStart(surface, match.endingLength);
  return endingStart === undefined ? {} : { endingStart };
}

const ROOT_CONSONANT_COUNT = 2;

/**
 * True when the word could be a form of `entry` that its Attic tables lack. Dialects and augments
 * change the vowels (αἰετός, ἠφίει), so only the first consonants are compared.
 */
function sharesRoot(entry: Entry, spellings: Spelling[]): boolean {
  const getConsonants = (letters: string): string => letters.replace(/[αεηιουω]/g, "");
  return entry.stems.some(({ letters }) => {
    const root = getConsonants(letters).slice(0, ROOT_CONSONANT_COUNT);
    return spellings.some((spelling) => getConsonants(spelling.letters).startsWith(root));
  });
}

/** True when the claim fits no cell, but would by the convention of another grammar or dictionary. */
function followsOtherConvention(claim: WordClaim, matches: Match[]): boolean {
  const fitsByUse = (match: Match): boolean =>
    listFeaturesByUse(match).some((features) => fitsClaim(claim, { ...match, features }));
  // A lemma that the lexicon lacks may be another headword for a listed word: πλησίος, εἴδω.
  const fitsUnderOtherLemma = (match: Match): boolean =>
    fitsClaim(claim, match) && (!isListedLemma(claim) || isSuppletiveForm(claim, match));
  return matches.some(fitsByUse) || searchLexicon(claim.surface).some(fitsUnderOtherLemma);
}

/** The verdict on a word that is none of the forms known or guessed for its claimed lemma. */
function evaluateUnmatchedClaim(
  claim: WordClaim,
  listedEntries: Entry[],
  spellings: Spelling[],
): Pick<FormCheck, "verdict" | "rule"> {
  // Foreign names and the names of letters do not decline.
  const isLemma = createWordKey(claim.surface) === createWordKey(claim.lemma);
  if (isLemma && claim.pos !== "verb") return { verdict: "unchecked" };
  const isUnrelated =
    listedEntries.length > 0 && !listedEntries.some((entry) => sharesRoot(entry, spellings));
  if (isListedForm(claim.surface) || isUnrelated) {
    return { verdict: "contradicted", rule: "lemma" };
  }
  return canEndingExpressClaim(claim, spellings)
    ? { verdict: "unchecked" }
    : { verdict: "contradicted", rule: "form" };
}

/** Diacritics may be misread, but not where they make another word: εἰς is no form of εἷς. */
function matchKnownEntries(entries: Entry[], surface: string, spellings: Spelling[]): Match[] {
  const cachedMatches = searchLexicon(surface).filter(
    ({ entry, precision }) => entry === entries[0] && precision === PRECISION.exact,
  );
  if (entries.length === 1 && cachedMatches.length > 0) return cachedMatches;
  const matches = matchEntries(entries, spellings);
  const isInexact = matches.some(({ precision }) => precision !== PRECISION.exact);
  return isInexact && isListedForm(surface) ? [] : matches;
}

export function checkForm(claim: WordClaim): FormCheck {
  if (Math.max(claim.surface.length, claim.lemma.length) > MAX_WORD_LENGTH) {
    return { verdict: "unchecked", lemmaReadings: [], lexeme: createClaimedLexeme(claim) };
  }
  const spellings = listSpellings(claim.surface);
  const knownEntries = findKnownEntries(claim);
  const listedEntries = knownEntries.filter((entry) => isListedAs(entry, claim.pos));
  const [listedEntry] = listedEntries;
  const modelEntry = isListedLemma(claim) ? undefined : createModelEntry(claim);
  const entries = modelEntry
    ? [...new Set([...listedEntries, modelEntry, ...knownEntries])]
    : knownEntries;

  const isFitting = (match: Match): boolean => fitsClaim(claim, match);
  let matches = matchKnownEntries(entries, claim.surface, spellings);
  const isParsed = claim.case !== undefined || claim.mood !== undefined || claim.pos === "adv";
  // A noun's paradigm fixes all its forms, but a verb's may leave a tense out.
  const mayGuess = isParsed && !isListedLemma(claim) && (!modelEntry || claim.pos === "verb");
  if (mayGuess && !matches.some(isFitting)) {
    matches = [...matches, ...matchGuessedEntries(claim, spellings)];
  }

  const lemmaReadings = convertToReadings(sortMatches(matches));
  const match = matches.find(isFitting);
  if (match !== undefined) {
    const { lexeme } = match.entry;
    return { verdict: "confirmed", lemmaReadings, lexeme, ...describeMatch(claim.surface, match) };
  }
  const lexeme = (listedEntry ?? modelEntry)?.lexeme ?? createClaimedLexeme(claim);
  if (followsOtherConvention(claim, matches))
    return { verdict: "unchecked", lemmaReadings, lexeme };
  // A guess that does not even give the word's accent is no evidence against the claim.
  const hasOtherReading = matches.some(
    ({ entry, precision }) => entries.includes(entry) || precision === PRECISION.exact,
  );
  if (hasOtherReading) return { verdict: "contradicted", rule: "form", lemmaReadings, lexeme };
  return { ...evaluateUnmatchedClaim(claim, listedEntries, spellings), lemmaReadings, lexeme };
}
