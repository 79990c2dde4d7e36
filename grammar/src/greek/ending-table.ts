import type { Features } from "../codes";
import { parseTag } from "../tags";
import { adjustAccent, hasAccent, removeAccent } from "./accent";
import * as nouns from "./endings/nouns";
import { decomposeWord, dropLetters } from "./spelling";

/**
 * Rows of a school table, keyed by the tag that their cells share ("m/f sg" is two rows). In a cell:
 * "a/b" are variants, "[a]" is accepted but never shown, "(ν)" is movable, "—" is no form, and "-"
 * separates the stem of a whole form. A written accent is final; a macron marks a long α, ι or υ;
 * a breve marks a vowel that counts as short for the accent (πόλεως).
 */
export type EndingTable = Record<string, string>;

/** `text` is decomposed (see spelling.ts). */
export type Ending = { text: string; features: Features; isRare: boolean };

type Variant = { text: string; isRare: boolean };

const NO_FORM = "—";

const PERSON_COLUMNS = ["1 sg", "2 sg", "3 sg", "2 du", "3 du", "1 pl", "2 pl", "3 pl"];
const CASE_COLUMNS = ["nom", "gen", "dat", "acc", "voc"];
const DUAL_COLUMNS = ["nom/acc/voc", "gen/dat"];

// Keys come from the tables and the paradigm parsers, never from input, so this stays small.
const featuresByRowKey = new Map<string, Features[]>();

export function expandRowKey(key: string): Features[] {
  let features = featuresByRowKey.get(key);
  if (features === undefined) {
    let tags = [""];
    for (const codes of key.split(" ")) {
      tags = tags.flatMap((tag) => codes.split("/").map((code) => `${tag} ${code}`));
    }
    features = tags.map(parseTag);
    featuresByRowKey.set(key, features);
  }
  return features;
}

export function parseVariants(cell: string | undefined): Variant[] {
  if (cell === undefined || cell === NO_FORM) return [];
  return cell.split("/").map((variant) => {
    const isRare = variant.startsWith("[");
    return { text: isRare ? variant.slice(1, -1) : variant, isRare };
  });
}

function expandMovableNu(text: string): string[] {
  return text.endsWith("(ν)") ? [text.slice(0, -3), `${text.slice(0, -3)}ν`] : [text];
}

function getColumns(row: Features): string[] {
  if (row.case !== undefined || row.mood === "inf") return [""];
  if (row.mood !== undefined) return row.person === undefined ? PERSON_COLUMNS : [""];
  if (row.number === undefined) return [""];
  return row.number === "du" ? DUAL_COLUMNS : CASE_COLUMNS;
}

function parseCell(key: string, cell: string): Ending[] {
  return parseVariants(cell).flatMap(({ text, isRare }) =>
    expandMovableNu(decomposeWord(text)).flatMap((form) =>
      expandRowKey(key).map((features) => ({ text: form, features, isRare })),
    ),
  );
}

/** Puts a participle's suffix before each ending of a noun table. */
function declineSuffix(key: string, suffix: string, table: EndingTable): Ending[] {
  const rowFeatures = parseTag(key);
  return getEndings(table).map((ending) => {
    let text = suffix + ending.text;
    if (hasAccent(ending.text)) text = removeAccent(suffix) + ending.text;
    else if (hasAccent(suffix)) text = adjustAccent(text);
    return { ...ending, text, features: { ...rowFeatures, ...ending.features } };
  });
}

function declineParticiple(key: string, row: string): Ending[] {
  const [masculine = "", feminine, neuter = "", genitive = ""] = row.split(" ").map(decomposeWord);
  if (feminine === undefined) {
    const suffix = dropLetters(masculine, 2);
    return [
      ...declineSuffix(`${key} m`, suffix, nouns.SECOND),
      ...declineSuffix(`${key} f`, suffix, nouns.FEMININE_ETA),
      ...declineSuffix(`${key} n`, suffix, nouns.SECOND_NEUTER),
    ];
  }
  const suffix = dropLetters(genitive, 2);
  const feminineSuffix = dropLetters(feminine, 1);
  const isSigmatic = feminineSuffix.endsWith("σ");
  const feminineTable = isSigmatic ? nouns.FIRST_IMPURE_ALPHA : nouns.FIRST_SHORT_ALPHA;
  const dativeSuffix = isSigmatic ? feminineSuffix : `${dropLetters(suffix, 1)}σ`;
  return [
    ...parseCell(`${key} nom/voc m sg`, masculine),
    ...declineSuffix(`${key} m`, suffix, nouns.THIRD),
    ...declineSuffix(`${key} f`, feminineSuffix, feminineTable),
    ...parseCell(`${key} nom/acc/voc n sg`, neuter),
    ...declineSuffix(`${key} n`, suffix, nouns.THIRD_NEUTER),
    ...parseCell(`${key} dat m/n pl`, `${dativeSuffix}ι(ν)`),
  ];
}

export function parseRow(key: string, row: string): Ending[] {
  const [rowFeatures = {}] = expandRowKey(key);
  if (rowFeatures.mood === "part" && rowFeatures.case === undefined) {
    return parseVariants(row).flatMap(({ text, isRare }) =>
      declineParticiple(key, text).map((ending) => ({ ...ending, isRare })),
    );
  }
  const columns = getColumns(rowFeatures);
  const cells = row.split(" ").filter((cell) => cell !== "|");
  if (cells.length > columns.length) {
    throw new RangeError(`Row "${key}: ${row}" has more than ${columns.length} cells`);
  }
  return cells.flatMap((cell, index) => parseCell(`${key} ${columns[index]}`, cell));
}

const endingsByTable = new WeakMap<EndingTable, Ending[]>();

/** Parses a table on first use. A table with no vocative singular has no vocative dual. */
export function getEndings(table: EndingTable): Ending[] {
  let endings = endingsByTable.get(table);
  if (endings === undefined) {
    endings = Object.entries(table).flatMap(([key, row]) => parseRow(key, row));
    const hasVocative = endings.some(
      ({ features, isRare }) => features.case === "voc" && features.number !== "du" && !isRare,
    );
    if (!hasVocative) {
      endings = endings.filter(({ features, isRare }) => features.case !== "voc" || isRare);
    }
    endingsByTable.set(table, endings);
  }
  return endings;
}
