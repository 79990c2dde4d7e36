import { appendToGroup } from "../../collections";
import type { Lexeme } from "../../types";
import type { Spelling } from "../elision";
import {
  addToStemIndex,
  createEntry,
  type Entry,
  type Match,
  matchStemIndex,
  type StemIndex,
} from "../entry";
import { deriveAdverb } from "../paradigm/adverb";
import { createWordKey } from "../word-key";
import { ADJECTIVES } from "./adjectives";
import { IRREGULAR_VERBS } from "./irregular-verbs";
import { parseLexiconLine, removeWrittenLengthMarks, splitLines } from "./lexicon-line";
import { NAMES } from "./names";
import { NOUNS } from "./nouns";
import { PRONOUNS } from "./pronouns";
import { REGULAR_VERBS } from "./regular-verbs";
import { UNINFLECTED_WORDS } from "./uninflected";

type Lexicon = {
  /** In order of likelihood: closed classes first. */
  ranks: Map<Entry, number>;
  entriesByLemma: Map<string, Entry[]>;
  stemIndex: StemIndex;
};

const SECTIONS = [
  ...PRONOUNS,
  ...UNINFLECTED_WORDS,
  ...NOUNS,
  ...ADJECTIVES,
  ...IRREGULAR_VERBS,
  ...REGULAR_VERBS,
  ...NAMES,
];

/** The adverb in -ως of an adjective. It has a table only if the adjective's shows its degrees. */
export function createAdverbEntry(adjective: Entry): Entry | undefined {
  const inflection = deriveAdverb(adjective.stems.map(({ series }) => series));
  if (inflection === undefined) return undefined;
  const [positive = ""] = Object.values(inflection.stems);
  const lemma = removeWrittenLengthMarks(positive.replace("-", ""));
  const lexeme: Lexeme = {
    lemma,
    pos: "adv",
    paradigm: lemma,
    paradigmSource: adjective.lexeme.paradigmSource,
    ...(adjective.traits.includes("gradable") && { inflection }),
  };
  return createEntry(lexeme, inflection);
}

function buildLexicon(): Lexicon {
  const lexicon: Lexicon = {
    ranks: new Map(),
    entriesByLemma: new Map(),
    stemIndex: new Map(),
  };
  const addEntry = (entry: Entry): void => {
    lexicon.ranks.set(entry, lexicon.ranks.size);
    for (const key of new Set([entry.lexeme.lemma, ...entry.aliases].map(createWordKey))) {
      appendToGroup(lexicon.entriesByLemma, key, entry);
    }
    addToStemIndex(lexicon.stemIndex, entry);
  };
  for (const section of SECTIONS) {
    for (const line of splitLines(section.text)) {
      const { lexeme, inflection, aliases } = parseLexiconLine(line, section);
      const entry = createEntry(lexeme, inflection, aliases);
      addEntry(entry);
      const adverb = lexeme.pos === "adj" ? createAdverbEntry(entry) : undefined;
      if (adverb && !lexicon.entriesByLemma.has(createWordKey(adverb.lexeme.lemma))) {
        addEntry(adverb);
      }
    }
  }
  return lexicon;
}

const LEXICON = buildLexicon();

export function listEntries(): Entry[] {
  return [...LEXICON.ranks.keys()];
}

/** Lower is likelier. A derived compound ranks after every entry. */
export function getEntryRank(entry: Entry): number {
  const { ranks } = LEXICON;
  return ranks.get(entry) ?? ranks.size;
}

export function findEntriesByLemma(lemmaKey: string): Entry[] {
  return LEXICON.entriesByLemma.get(lemmaKey) ?? [];
}

export function matchListedEntries(spelling: Spelling): Match[] {
  return matchStemIndex(LEXICON.stemIndex, spelling);
}
