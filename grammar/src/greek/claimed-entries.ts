// The entries that a claim's lemma stands for: from the lexicon, its paradigm, or a guess.
import { memoizeBounded } from "../bounded-cache";
import type { PartOfSpeech } from "../codes";
import { ACUTE } from "../text/diacritics";
import { createLookupKey } from "../text/lookup-key";
import type { Inflection, Lexeme, WordClaim } from "../types";
import { addAccentMark, countSyllables, getAccentPosition, removeAccent } from "./accent";
import { listSpellings, type Spelling } from "./elision";
import { createEntry, type Entry, type Match, matchEntries, PRECISION } from "./entry";
import { findCompoundsByLemma } from "./lexicon/compounds";
import { createAdverbEntry, findEntriesByLemma } from "./lexicon/lexicon";
import { guessAdjectiveInflections, guessNounInflections } from "./paradigm/guess-nominal";
import { guessVerbInflections } from "./paradigm/guess-verb";
import { parseModelParadigm } from "./paradigm/model-paradigm";
import { searchLexicon } from "./readings";
import { decomposeWord, dropLetters, getLetters } from "./spelling";
import { createWordKey } from "./word-key";

/** Grammars draw the lines within each group differently, so any label of it is accepted. */
const INTERCHANGEABLE_PARTS: PartOfSpeech[][] = [
  ["noun", "adj", "pron", "num", "art"],
  ["adv", "conj", "particle", "interj"],
  ["adv", "conj", "prep"],
];

export function arePartsInterchangeable(first: PartOfSpeech, second: PartOfSpeech): boolean {
  return (
    first === second ||
    INTERCHANGEABLE_PARTS.some((group) => group.includes(first) && group.includes(second))
  );
}

/** True for a form that some dictionaries use as a headword: ἡμεῖς, ἀμείνων, φαίνομαι, εἶδον. */
function isCitationForm({ features, precision, spelling }: Match): boolean {
  if (precision !== PRECISION.exact && getAccentPosition(spelling.key) >= 0) return false;
  if (features.case !== undefined) return features.case === "nom" && features.number !== "du";
  return features.mood === undefined || (features.mood === "ind" && features.person !== "2");
}

export const findHeadwordEntries = memoizeBounded((lemma): Entry[] => {
  const key = createWordKey(lemma);
  const entries = findEntriesByLemma(key);
  return entries.length === 0 && /(ω|μι|μαι|οιδα)$/.test(getLetters(key))
    ? findCompoundsByLemma(key)
    : entries;
});

/** Dictionaries differ on which voice they list: ἀνέχω or ἀνέχομαι, πειράω or πειράομαι. */
function swapVoice(lemma: string): string {
  return lemma.endsWith("ομαι") ? lemma.replace(/ομαι$/, "ω") : lemma.replace(/ω$/, "ομαι");
}

/** Also the lemma's other voice, the entries of which it is a form, and their adverbs. */
const findRelatedEntries = memoizeBounded((lemma): Entry[] => {
  const citedEntries = searchLexicon(lemma)
    .filter(isCitationForm)
    .map(({ entry }) => entry);
  const entries = [
    ...new Set([...[lemma, swapVoice(lemma)].flatMap(findHeadwordEntries), ...citedEntries]),
  ];
  const adverbs = entries
    .filter(({ lexeme }) => lexeme.pos === "adj" || lexeme.pos === "pron")
    .flatMap((entry) => createAdverbEntry(entry) ?? []);
  return [...entries, ...adverbs];
});

export function isListedAs({ lexeme }: Entry, pos: PartOfSpeech): boolean {
  return lexeme.paradigmSource === "lexicon" && lexeme.pos === pos;
}

export function isListedLemma({ lemma, pos }: WordClaim): boolean {
  return findHeadwordEntries(lemma).some((entry) => isListedAs(entry, pos));
}

/** The lexicon's entries for the claimed lemma, those of the claimed part of speech first. */
export function findKnownEntries(claim: WordClaim): Entry[] {
  const hasClaimedPart = ({ lexeme }: Entry): boolean => lexeme.pos === claim.pos;
  const entries =
    isListedLemma(claim) && claim.pos !== "adv"
      ? findHeadwordEntries(claim.lemma)
      : findRelatedEntries(claim.lemma);
  return [...entries.filter(hasClaimedPart), ...entries.filter((entry) => !hasClaimedPart(entry))];
}

/** The lexeme of a word that the lexicon lacks. A guess never becomes its `inflection`. */
export function createClaimedLexeme({ lemma, pos, paradigm }: WordClaim): Lexeme {
  return { lemma, pos, paradigm: paradigm || lemma, paradigmSource: "model" };
}

/** The compound of a listed verb that has the aorist of `inflection`. */
function findCitedCompound(lemma: string, { stems }: Inflection): Entry | undefined {
  const [aorist] = stems.aorist?.split("/") ?? [];
  if (aorist === undefined) return undefined;
  return matchEntries(findHeadwordEntries(lemma), listSpellings(aorist)).find(
    ({ features }) => features.tense === "aor",
  )?.entry;
}

/** A simple verb tells what a paradigm hides: the imperfect εἰσεώρων, the infinitive εἰσιδεῖν. */
export function createModelEntry(claim: WordClaim): Entry | undefined {
  const inflection = parseModelParadigm(claim);
  if (inflection === undefined) return undefined;
  const compound = findCitedCompound(claim.lemma, inflection);
  const lexeme = {
    ...createClaimedLexeme(claim),
    inflection: compound?.lexeme.inflection ?? inflection,
  };
  return compound ? { ...compound, lexeme } : createEntry(lexeme, inflection);
}

/** The adjectives that an adverb may be cited by or formed from: σοφῶς from σοφός or σοφής. */
function listAdjectiveLemmas(adverb: string): string[] {
  if (!getLetters(adverb).endsWith("ωσ")) return [adverb];
  const stem = dropLetters(adverb, 2);
  return ["οσ", "ησ"].map((ending) =>
    getAccentPosition(adverb) === 0
      ? addAccentMark(removeAccent(stem) + ending, countSyllables(stem), ACUTE)
      : stem + ending,
  );
}

/** Dictionaries cite κατάπλους and δύσνους as κατάπλοος and δύσνοος. */
const UNCONTRACTED_ENDING = /(?<=πλ|ν|ρρ)οοσ$/;

/** A guess takes its gender from the claim, so the noun too may be at fault in a disagreement. */
function addOtherGender(match: Match): Match[] {
  const { gender } = match.features;
  if (gender !== "m" && gender !== "f") return [match];
  const features = { ...match.features, gender: gender === "m" ? "f" : "m" } as const;
  return [match, { ...match, features, isRare: true }];
}

/** The matches of `spellings` under every regular inflection that the claimed lemma may have. */
export function matchGuessedEntries(claim: WordClaim, spellings: Spelling[]): Match[] {
  const lemma = decomposeWord(createLookupKey("grc", claim.lemma)).replace(
    UNCONTRACTED_ENDING,
    "ουσ",
  );
  const lexeme = createClaimedLexeme(claim);
  const createEntries = (inflections: Inflection[]): Entry[] =>
    inflections.map((inflection) => createEntry(lexeme, inflection));

  if (claim.pos === "verb") {
    // The guesses differ only in the position of the augment, so the first match is enough.
    for (const inflection of guessVerbInflections(lemma)) {
      const matches = matchEntries(createEntries([inflection]), spellings);
      if (matches.length > 0) return matches;
    }
    return [];
  }
  if (claim.pos === "adv") {
    const adjectives = createEntries(listAdjectiveLemmas(lemma).flatMap(guessAdjectiveInflections));
    const adverbs = adjectives.flatMap((adjective) => createAdverbEntry(adjective) ?? []);
    return matchEntries(
      adverbs.map((adverb) => ({ ...adverb, lexeme })),
      spellings,
    );
  }
  if (!arePartsInterchangeable(claim.pos, "noun")) return [];

  const matchAsNoun = (): Match[] =>
    matchEntries(createEntries(guessNounInflections(lemma, claim.gender)), spellings).flatMap(
      addOtherGender,
    );
  const matchAsAdjective = (): Match[] =>
    matchEntries(createEntries(guessAdjectiveInflections(lemma)), spellings);
  const [matchFirst, matchSecond] =
    claim.pos === "noun" ? [matchAsNoun, matchAsAdjective] : [matchAsAdjective, matchAsNoun];
  const matches = matchFirst();
  return matches.length > 0 ? matches : matchSecond();
}
