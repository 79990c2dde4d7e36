import { memoizeBounded } from "../../bounded-cache";
import type { Lexeme } from "../../types";
import { removeAccent } from "../accent";
import type { Spelling } from "../elision";
import { appendToIndex, createEntry, type Entry, matchEntry } from "../entry";
import { createCompoundVerb } from "../paradigm/compound-verb";
import { formatVerbParadigm } from "../paradigm/verb-paradigm";
import { attachPrefixes, listPrefixSplits, type PrefixSplit } from "../prefixes";
import { getLetters } from "../spelling";
import { createWordKey, foldSpelling } from "../word-key";
import { COMPOUND_VERBS } from "./compound-verbs";
import { findEntriesByStem, getEntryRank, listEntries } from "./lexicon";
import { getHeadword } from "./lexicon-line";

const LISTED_KEYS = new Set(COMPOUND_VERBS.trim().split(/\s+/).map(createUnaccentedKey));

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
  for (const lemma of [verb.lexeme.lemma, ...verb.aliases]) {
    appendToIndex(BASE_VERBS_BY_LEMMA, createUnaccentedKey(lemma), verb);
  }
}

/** An unlisted compound may lack some of its base's parts, so its paradigm counts as generated. */
function createCompoundEntry(prefixes: string[], base: Entry): Entry[] {
  if (base.lexeme.inflection === undefined) return [];
  const inflection = createCompoundVerb(prefixes, base.lexeme.inflection);
  const paradigm = formatVerbParadigm(inflection);
  const lemma = getHeadword(paradigm);
  const paradigmSource = LISTED_KEYS.has(createUnaccentedKey(lemma)) ? "lexicon" : "model";
  const lexeme: Lexeme = { lemma, pos: "verb", paradigm, paradigmSource, inflection };
  return [createEntry(lexeme, inflection)];
}

const deriveCompounds = memoizeBounded((unaccentedKey): Entry[] => {
  for (const { prefixes, base } of listKeySplits(unaccentedKey)) {
    const verbs = BASE_VERBS_BY_LEMMA.get(foldSpelling(base)) ?? [];
    // With no prefixes, the lemma has an entry of its own.
    if (verbs.length > 0 && prefixes.length === 0) return [];
    if (verbs.length > 0) return verbs.flatMap((verb) => createCompoundEntry(prefixes, verb));
  }
  return [];
});

/** The entries of a lemma that is a verb of the lexicon with prefixes. πάρειμι has two. */
export function findCompoundsByLemma(lemmaKey: string): Entry[] {
  return deriveCompounds(removeKeyAccent(lemmaKey));
}

/** The listed, or else the unlisted, compound verbs of which `spelling` may be a form. */
export function findCompoundsByForm(spelling: Spelling, isListed: boolean): Entry[] {
  const lemmaKeys = listKeySplits(spelling.key)
    .slice(1)
    .flatMap(({ prefixes, base }) => {
      const baseSpelling = { key: base, letters: getLetters(base) };
      return findEntriesByStem(baseSpelling.letters)
        .filter((verb) => isBaseVerb(verb) && matchEntry(verb, baseSpelling).length > 0)
        .sort((first, second) => getEntryRank(first) - getEntryRank(second))
        .map(({ lexeme }) =>
          foldSpelling(attachPrefixes(prefixes, createUnaccentedKey(lexeme.lemma))),
        );
    });
  return [...new Set(lemmaKeys)]
    .filter((key) => LISTED_KEYS.has(key) === isListed)
    .flatMap(findCompoundsByLemma);
}
