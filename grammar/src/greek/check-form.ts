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
import { listSpellings, type Spelling } from "./elision";
import { type Entry, type Match, matchEntries, PRECISION } from "./entry";
import { canEndingCarryClaim } from "./possible-endings";
import {
  convertToReadings,
  isListedForm,
  MAX_WORD_LENGTH,
  searchLexicon,
  sortMatches,
} from "./readings";
import { getLetters } from "./spelling";
import { createWordKey } from "./word-key";

/** A deponent's aorist in -θην may be called middle or passive. */
function fitsVoice(claim: WordClaim, { features, entry }: Match): boolean {
  const [claimed, actual] = [claim.voice, features.voice];
  if (claimed === undefined || actual === undefined || claimed === actual) return true;
  if (claimed === "act" || actual === "act") return false;
  if (claimed === "mp" || claimed === "dep" || actual === "mp") return true;
  return actual === "pass" && [claim.lemma, entry.lexeme.lemma].some((lemma) => /μαι$/.test(lemma));
}

/** A participle may serve as a noun (ὁ ἄρχων), and an oblique case as an adverb (πολύ, ἰδίᾳ). */
function fitsPartOfSpeech({ pos }: WordClaim, { features, entry }: Match): boolean {
  if (arePartsInterchangeable(pos, entry.lexeme.pos)) return true;
  if (features.case === undefined) return false;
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

/** The offset of the last `letterCount` letters, whether or not their marks are precomposed. */
function findEndingStart(surface: string, letterCount: number): number | undefined {
  const offsets = [...surface.matchAll(/\p{L}/gu)].map(({ index }) => index);
  return letterCount > 0 && letterCount < offsets.length ? offsets.at(-letterCount) : undefined;
}

function describeMatch(surface: string, match: Match): Partial<FormCheck> {
  const { fullForm } = match.spelling;
  if (fullForm !== undefined) return { fullForm };
  const endingStart = findEndingStart(surface, match.endingLength);
  return endingStart === undefined ? {} : { endingStart };
}

/** True when the word could be a form of `entry` that its Attic tables lack: χώρης, ἔλειψα. */
function sharesRoot(entry: Entry, spellings: Spelling[]): boolean {
  return entry.stems.some(({ letters }) => {
    const root = letters.slice(0, Math.max(letters.length - 2, 2));
    return spellings.some((spelling) => spelling.letters.startsWith(root));
  });
}

const MIN_SHARED_LETTERS = 4;

/** True when an unlisted lemma differs only in its end from that of a fitting reading: πλησίος. */
function isByform(claim: WordClaim): boolean {
  const letters = getLetters(createWordKey(claim.lemma));
  const root = letters.slice(0, Math.max(Math.ceil(letters.length / 2), MIN_SHARED_LETTERS));
  return (
    !isListedLemma(claim) &&
    searchLexicon(claim.surface).some(
      (match) =>
        fitsClaim(claim, match) &&
        getLetters(createWordKey(match.entry.lexeme.lemma)).startsWith(root),
    )
  );
}

/** The verdict on a word that is none of the forms known or guessed for its claimed lemma. */
function judgeUnmatchedClaim(
  claim: WordClaim,
  listedEntry: Entry | undefined,
  spellings: Spelling[],
): Pick<FormCheck, "verdict" | "rule"> {
  // Foreign names and the names of letters do not decline.
  const isLemma = createWordKey(claim.surface) === createWordKey(claim.lemma);
  if ((isLemma && claim.pos !== "verb") || isByform(claim)) return { verdict: "unchecked" };
  if (isListedForm(claim.surface) || (listedEntry && !sharesRoot(listedEntry, spellings))) {
    return { verdict: "contradicted", rule: "lemma" };
  }
  return canEndingCarryClaim(claim, spellings)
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
  if (matches.length > 0) return { verdict: "contradicted", rule: "form", lemmaReadings, lexeme };
  return { ...judgeUnmatchedClaim(claim, listedEntry, spellings), lemmaReadings, lexeme };
}
