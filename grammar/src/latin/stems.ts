import type { Inflection } from "../types";
import { defineCell, mapTable, type EndingTable } from "./endings/ending-table";
import {
  PERFECT_IN_II,
  SYNCOPATED_PERFECT,
  SYNCOPATED_PERFECT_IN_IVI,
} from "./endings/perfect-system";
import { PATTERNS } from "./patterns";

/** One stem of a lemma with the endings that follow it. */
export type Stem = {
  /** Its key in `Inflection.stems`. */
  key: string;
  text: string;
  table: EndingTable;
  isRare: boolean;
};

/** A key such as "dat pl" holds the whole forms of one irregular cell. */
export function isCellKey(key: string): boolean {
  return key.includes(" ");
}

/** quem + dam is written quendam. */
function appendSuffix(table: EndingTable, suffix: string): EndingTable {
  return mapTable(table, (ending) => ({
    ...ending,
    text: (ending.text + suffix).replace("md", "nd"),
  }));
}

function expandPerfect(perfect: Stem, presentStem: string | undefined): Stem[] {
  if (perfect.text.endsWith("i")) return [{ ...perfect, table: PERFECT_IN_II }];
  // The v of pavi and movi belongs to the root and does not drop.
  if (!/(..a|[eio])v$/.test(perfect.text) || perfect.text === presentStem) return [perfect];
  const table = perfect.text.endsWith("iv") ? SYNCOPATED_PERFECT_IN_IVI : SYNCOPATED_PERFECT;
  return [perfect, { ...perfect, text: perfect.text.slice(0, -1), table }];
}

/** A value of `inflection.stems` may list rare alternatives after the usual stem: "alt/alit". */
export function listStems({ pattern, stems }: Inflection): Stem[] {
  const tables = PATTERNS[pattern]?.tables ?? {};
  const allStems = stems.supine === undefined ? stems : { future: stems.supine, ...stems };
  const result: Stem[] = [];
  for (const [key, value] of Object.entries(allStems)) {
    const patternTable = tables[key];
    if (isCellKey(key))
      result.push({ key, text: "", table: defineCell(key, value), isRare: false });
    if (!patternTable) continue;
    const table = stems.suffix ? appendSuffix(patternTable, stems.suffix) : patternTable;
    value.split("/").forEach((text, index) => {
      const stem = { key, text, table, isRare: index > 0 };
      if (key === "perfect") result.push(...expandPerfect(stem, stems.present));
      else result.push(stem);
    });
  }
  return result;
}
