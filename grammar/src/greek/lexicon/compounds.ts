import { memoizeBounded } from "../../bounded-cache";
import { appendToGroup } from "../../collections";
import type { Lexeme } from "../../types";
import { removeAccent } from "../accent";
import type { Spelling } from "../elision";
import {
  addToStemIndex,
  createEntry,
  type Entry,
  type Match,
  matchEntry,
  matchStemIndex,
  type StemIndex,
} from "../entry";
import { createCompoundVerb } from "../paradigm/compound-verb";
import { formatVerbParadigm } from "../paradigm/verb-paradigm";
import { attachPrefixes, listPrefixSplits, type PrefixSplit } from "../prefixes";
import { getLetters } from "../spelling";
import { createWordKey, foldSpelling } from "../word-key";
import { COMPOUND_VERBS, MOTION_ONLY_COMPOUNDS, UNUSED_COMPOUND_PARTS } from "./compound-verbs";
import { getEntryRank, listEntries, matchListedEntries } from "./lexicon";
import { getHeadword } from "./lexicon-line";

const LISTED_KEYS = createKeySet(COMPOUND_VERBS);
const MOTION_ONLY_KEYS = createKeySet(MOTION_ONLY_COMPOUNDS);
const UNUSED_PART_KEYS = createKeySet(UNUSED_COMPOUND_PARTS);

function createKeySet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/).map(createUnaccentedKey));
}

function removeKeyAccent(key: string): string {
  return foldSpelling(removeAccent(key));
}

/** Keys have no diaeresis, which `attachPrefixes` writes after πρό: προΐημι. */
function listKeySplits(key: string): PrefixSplit[] {
  return listPrefixSplits(removeKeyAccent(key).replace(/προ([ιυ])/, "προ$1\u0308"));
}

function isBaseVerb({ lexeme, traits }: Entry): boolean {
  return lexeme.pos === "verb" && !traits.includes("impersonal");
}

function createUnaccentedKey(lemma: string): string {
  return removeKeyAccent(createWordKey(lemma));
}

const BASE_VERBS_BY_LEMMA = new Map<string, Entry[]>();
for (const verb of listEntries().filter(isBaseVerb)) {
  for (const key of new Set([verb.lexeme.lemma, ...verb.aliases].map(createUnaccentedKey))) {
    appendToGroup(BASE_VERBS_BY_LEMMA, key, verb);
  }
}

const baseRankByCompound = new WeakMap<Entry, number>();

/** An unlisted compound may lack some of its base's parts, so its paradigm counts as generated. */
function createCompoundEntry(prefixes: string[], base: Entry): Entry[] {
  if (base.lexeme.inflection === undefined) return [];
  const inflection = createCompoundVerb(prefixes, base.lexeme.inflection, (part) =>
    UNUSED_PART_KEYS.has(removeKeyAccent(part)),
  );
  const paradigm = formatVerbParadigm(inflection);
  const lemma = getHeadword(paradigm);
  const key = createUnaccentedKey(lemma);
  if (inflection.pattern === "verb_be" && MOTION_ONLY_KEYS.has(key)) return [];
  const paradigmSource = LISTED_KEYS.has(key) ? "lexicon" : "model";
  const lexeme: Lexeme = { lemma, pos: "verb", paradigm, paradigmSource, inflection };
  const entry = createEntry(lexeme, inflection);
  baseRankByCompound.set(entry, getEntryRank(base));
  return [entry];
}

function deriveCompounds(unaccentedKey: string): Entry[] {
  for (const { prefixes, base } of listKeySplits(unaccentedKey)) {
    const verbs = BASE_VERBS_BY_LEMMA.get(foldSpelling(base)) ?? [];
    // With no prefixes, the lemma has an entry of its own.
    if (verbs.length > 0 && prefixes.length === 0) return [];
    if (verbs.length > 0) return verbs.flatMap((verb) => createCompoundEntry(prefixes, verb));
  }
  return [];
}

const LISTED_COMPOUNDS = new Map([...LISTED_KEYS].map((key) => [key, deriveCompounds(key)]));
const findUnlistedCompounds = memoizeBounded(deriveCompounds);

/** The entries of a lemma that is a verb of the lexicon with prefixes. πάρειμι has two. */
export function findCompoundsByLemma(lemmaKey: string): Entry[] {
  const key = removeKeyAccent(lemmaKey);
  return LISTED_COMPOUNDS.get(key) ?? findUnlistedCompounds(key);
}

const LISTED_COMPOUNDS_BY_STEM: StemIndex = new Map();
for (const [key, entries] of LISTED_COMPOUNDS) {
  // An entry that a lemma reaches only as an alias (ἄπειμι from ἀπέρχομαι) has a key of its own.
  const ownEntries = entries.filter(({ lexeme }) => createUnaccentedKey(lexeme.lemma) === key);
  for (const entry of ownEntries) addToStemIndex(LISTED_COMPOUNDS_BY_STEM, entry);
}

/** Compounds of the likelier simple verb first: παρεῖναι is πάρειμι before παρίημι. */
export function matchListedCompounds(spelling: Spelling): Match[] {
  const getBaseRank = ({ entry }: Match): number => baseRankByCompound.get(entry) ?? 0;
  return matchStemIndex(LISTED_COMPOUNDS_BY_STEM, spelling).sort(
    (first, second) => getBaseRank(first) - getBaseRank(second),
  );
}

/** The cells that have the letters of `spelling`, of every compound that is not listed. */
export function matchUnlistedCompounds(spelling: Spelling): Match[] {
  const lemmaKeys = listKeySplits(spelling.key)
    .slice(1)
    .flatMap(({ prefixes, base }) => {
      return matchListedEntries({ key: base, letters: getLetters(base) })
        .map(({ entry }) => entry)
        .filter(isBaseVerb)
        .sort((first, second) => getEntryRank(first) - getEntryRank(second))
        .map(({ lexeme }) =>
          foldSpelling(attachPrefixes(prefixes, createUnaccentedKey(lexeme.lemma))),
        );
    });
  return [...new Set(lemmaKeys)]
    .filter((key) => !LISTED_KEYS.has(key))
    .flatMap(findCompoundsByLemma)
    .flatMap((entry) => matchEntry(entry, spelling));
}
