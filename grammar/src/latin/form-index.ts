import { createLookupKey } from "../text/lookup-key";
import type { Lexeme } from "../types";
import { defineCell, type Ending, type EndingTable } from "./endings/ending-table";
import type { Entry } from "./lexicon/entry";
import { createSpellingKey } from "./lexicon/spelling";
import { listStems, type Stem } from "./stems";
import { applyTraits } from "./traits";

/** One way to read a form as a stem of `entry` and an ending. */
export type Match = { entry: Entry; stem: string; ending: Ending };

export type FormIndex = (surface: string) => Match[];

const NO_ENDING = defineCell("", "-");

const endingIndexes = new WeakMap<EndingTable, Map<string, Ending[]>>();

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

function getEndingIndex(table: EndingTable): Map<string, Ending[]> {
  let index = endingIndexes.get(table);
  if (!index) {
    index = new Map();
    for (const ending of table()) appendValue(index, createLookupKey("la", ending.text), ending);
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

/** Indexes `entries` by stem. A look-up tries every cut of the form into a stem and an ending. */
export function createFormIndex(entries: Entry[]): FormIndex {
  const stemIndex = new Map<
    string,
    { entry: Entry; stem: Stem; endings: Map<string, Ending[]> }[]
  >();
  let maxStemLength = 0;
  for (const entry of entries) {
    for (const stem of listLexemeStems(entry.lexeme)) {
      appendValue(stemIndex, createSpellingKey(stem.text), {
        entry,
        stem,
        endings: getEndingIndex(stem.table),
      });
      maxStemLength = Math.max(maxStemLength, stem.text.length);
    }
  }

  function findKeyMatches(key: string): Match[] {
    const matches: Match[] = [];
    for (let length = Math.min(key.length, maxStemLength); length >= 0; length -= 1) {
      const endingKey = key.slice(length);
      for (const { entry, stem, endings } of stemIndex.get(key.slice(0, length)) ?? []) {
        const { inflection } = entry.lexeme;
        for (const tableEnding of endings.get(endingKey) ?? []) {
          const ending = inflection ? applyTraits(inflection, stem, tableEnding) : tableEnding;
          if (ending) matches.push({ entry, stem: stem.text, ending });
        }
      }
    }
    return matches;
  }

  // A spelling rule can reach past the stem (ad + sum becomes assum), so the plain key is tried too.
  return (surface) =>
    [...new Set([createSpellingKey(surface), createLookupKey("la", surface)])].flatMap(
      findKeyMatches,
    );
}
