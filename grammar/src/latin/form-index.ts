import { appendToGroup } from "../collections";
import { createLookupKey } from "../text/lookup-key";
import type { Lexeme } from "../types";
import { defineCell, type Ending, type EndingTable } from "./endings/ending-table";
import type { Entry } from "./lexicon/entry";
import { createSpellingKey } from "./lexicon/spelling";
import { listStems, type Stem } from "./stems";
import { applyTraits } from "./traits";

/** One way to read a form as a stem of `entry` and an ending. */
export type Match = { entry: Entry; stem: string; ending: Ending };

type IndexedStem = { entry: Entry; stem: Stem; endings: Map<string, Ending[]> };

const MAX_STEM_LENGTH = 32;
const NO_ENDING = defineCell("", "-");

const endingIndexes = new WeakMap<EndingTable, Map<string, Ending[]>>();

function getEndingIndex(table: EndingTable): Map<string, Ending[]> {
  let index = endingIndexes.get(table);
  if (!index) {
    index = new Map();
    for (const ending of table()) appendToGroup(index, createLookupKey("la", ending.text), ending);
    endingIndexes.set(table, index);
  }
  return index;
}

/** An uninflected word lists its other spellings in parentheses: "atque (ac)". */
function listLexemeStems({ lemma, paradigm, inflection }: Lexeme): Stem[] {
  if (inflection) return listStems(inflection);
  const otherSpellings = /\((.*)\)/.exec(paradigm)?.[1]?.split(", ") ?? [];
  return [lemma, ...otherSpellings].map((text) => ({
    key: "stem",
    text,
    table: NO_ENDING,
    isRare: false,
  }));
}

function indexStems(entries: Entry[]): Map<string, IndexedStem[]> {
  const index = new Map<string, IndexedStem[]>();
  for (const entry of entries) {
    for (const stem of listLexemeStems(entry.lexeme)) {
      const endings = getEndingIndex(stem.table);
      if (stem.text) {
        appendToGroup(index, createSpellingKey(stem.text), { entry, stem, endings });
        continue;
      }
      // Whole forms (est, cuius) get a key each, or every look-up would try all their tables.
      for (const [form, formEndings] of endings) {
        appendToGroup(index, form, { entry, stem, endings: new Map([["", formEndings]]) });
      }
    }
  }
  return index;
}

function findKeyMatches(index: Map<string, IndexedStem[]>, key: string): Match[] {
  const matches: Match[] = [];
  for (let length = Math.min(key.length, MAX_STEM_LENGTH); length > 0; length -= 1) {
    index.get(key.slice(0, length))?.forEach(({ entry, stem, endings }) => {
      endings.get(key.slice(length))?.forEach((tableEnding) => {
        const { inflection } = entry.lexeme;
        const ending = inflection ? applyTraits(inflection, stem, tableEnding) : tableEnding;
        if (ending) matches.push({ entry, stem: stem.text, ending });
      });
    });
  }
  return matches;
}

/** Indexes `entries` by stem. A look-up tries every cut of the form into a stem and an ending. */
export function createFormIndex(entries: Entry[]): (surface: string) => Match[] {
  const index = indexStems(entries);
  return (surface) => {
    const spellingKey = createSpellingKey(surface);
    const plainKey = createLookupKey("la", surface);
    const matches = findKeyMatches(index, spellingKey);
    // A spelling rule can reach past the stem: ad + sum becomes assum.
    return plainKey === spellingKey ? matches : [...matches, ...findKeyMatches(index, plainKey)];
  };
}
