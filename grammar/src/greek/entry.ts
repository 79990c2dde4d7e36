import type { Features } from "../codes";
import { appendToGroup } from "../collections";
import type { Inflection, Lexeme } from "../types";
import { getAccentPosition, listNuclei } from "./accent";
import type { Spelling } from "./elision";
import type { Ending } from "./ending-table";
import { buildForm, type FormSeries, getCellFeatures, isCellReplaced } from "./form-series";
import { buildSeries, isNumberInUse } from "./lemma-series";
import { getLetters } from "./spelling";
import { foldSpelling } from "./word-key";

/** A series of one cell has the letters of its whole form, and no index of endings. */
type IndexedSeries = {
  series: FormSeries;
  letters: string;
  endingsByLetters: Map<string, Ending[]> | undefined;
};

/** A lemma prepared for matching. */
export type Entry = {
  lexeme: Lexeme;
  traits: string[];
  /** Other lemmas under which dictionaries list these forms. */
  aliases: string[];
  stems: IndexedSeries[];
};

/** The series of many entries, by the letters of their stems. */
export type StemIndex = Map<string, { entry: Entry; stem: IndexedSeries }[]>;

/** Recognition and typing get diacritics wrong, so a form may match by its letters alone. */
export const PRECISION = { letters: 0, accentPosition: 1, exact: 2 } as const;

export type Match = {
  entry: Entry;
  features: Features;
  spelling: Spelling;
  endingLength: number;
  isRare: boolean;
  precision: number;
};

const indexByEndings = new WeakMap<Ending[], Map<string, Ending[]>>();

function indexEndings(endings: Ending[]): Map<string, Ending[]> {
  let index = indexByEndings.get(endings);
  if (index === undefined) {
    index = new Map();
    for (const ending of endings) appendToGroup(index, getLetters(ending.text), ending);
    indexByEndings.set(endings, index);
  }
  return index;
}

function indexSeries(series: FormSeries): IndexedSeries {
  const { stem, endings } = series;
  const isWholeForm = endings.length === 1;
  return {
    series,
    letters: getLetters(foldSpelling(isWholeForm ? stem + endings[0]?.text : stem)),
    endingsByLetters: isWholeForm ? undefined : indexEndings(endings),
  };
}

export function createEntry(lexeme: Lexeme, inflection: Inflection, aliases: string[] = []): Entry {
  const stems = buildSeries(inflection).map(indexSeries);
  return { lexeme, traits: inflection.traits, aliases, stems };
}

function findEndings({ series, letters, endingsByLetters }: IndexedSeries, word: string): Ending[] {
  if (endingsByLetters === undefined) return word === letters ? series.endings : [];
  return endingsByLetters.get(word.slice(letters.length)) ?? [];
}

/** An enclitic has an acute on its ultima or none, depending on its neighbors. */
function removeFinalAcute(key: string): string {
  return key.replace(/\u0301(?=[^αεηιουω]*$)/, "");
}

function measurePrecision(formKey: string, key: string, isEnclitic: boolean): number {
  if (formKey === key) return PRECISION.exact;
  if (isEnclitic && removeFinalAcute(formKey) === removeFinalAcute(key)) return PRECISION.exact;
  const isAccentedAlike =
    getAccentPosition(formKey) === getAccentPosition(key) &&
    listNuclei(formKey).at(-1) === listNuclei(key).at(-1);
  return isAccentedAlike ? PRECISION.accentPosition : PRECISION.letters;
}

/** `spelling` must start with the letters of `stem`. */
function matchStem(entry: Entry, stem: IndexedSeries, spelling: Spelling): Match[] {
  const { series } = stem;
  const matches: Match[] = [];
  for (const ending of findEndings(stem, spelling.letters)) {
    const features = getCellFeatures(series, ending);
    if (isCellReplaced(series, features) || !isNumberInUse(entry.traits, features)) continue;
    const formKey = foldSpelling(buildForm(series, ending));
    matches.push({
      entry,
      features,
      spelling,
      endingLength: getLetters(ending.text).length,
      isRare: series.isRare || ending.isRare,
      precision: measurePrecision(formKey, spelling.key, entry.traits.includes("enclitic")),
    });
  }
  return matches;
}

/** Every cell of `entry` that has the letters of `spelling`. */
export function matchEntry(entry: Entry, spelling: Spelling): Match[] {
  return entry.stems
    .filter(({ letters }) => spelling.letters.startsWith(letters))
    .flatMap((stem) => matchStem(entry, stem, spelling));
}

export function addToStemIndex(index: StemIndex, entry: Entry): void {
  for (const stem of entry.stems) appendToGroup(index, stem.letters, { entry, stem });
}

/** Every cell in `index` that has the letters of `spelling`. */
export function matchStemIndex(index: StemIndex, spelling: Spelling): Match[] {
  const matches: Match[] = [];
  for (let length = 0; length <= spelling.letters.length; length += 1) {
    for (const { entry, stem } of index.get(spelling.letters.slice(0, length)) ?? []) {
      matches.push(...matchStem(entry, stem, spelling));
    }
  }
  return matches;
}

export function keepMostPrecise(matches: Match[]): Match[] {
  const precision = Math.max(...matches.map((match) => match.precision));
  return matches.filter((match) => match.precision === precision);
}

export function matchEntries(entries: Entry[], spellings: Spelling[]): Match[] {
  return keepMostPrecise(
    spellings.flatMap((spelling) => entries.flatMap((entry) => matchEntry(entry, spelling))),
  );
}
