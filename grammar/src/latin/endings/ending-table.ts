import type { Features } from "../../codes";
import { formatTag, parseTag } from "../../tags";

export type Ending = {
  text: string;
  features: Features;
  /** An archaic, poetic or contracted variant: accepted in a text, left out of tables. */
  isRare: boolean;
  /** The ending before syncope: "visset" for "sset". */
  fullText?: string;
};

/** Memoized, so that the app parses only the tables that a student opens. */
export type EndingTable = () => Ending[];

function memoizeTable(listEndings: () => Ending[]): EndingTable {
  let endings: Ending[] | undefined;
  return () => (endings ??= listEndings());
}

function parseCell(cell: string, tag: string): Ending[] {
  const features = parseTag(tag);
  return (cell.match(/\S+/g) ?? []).map((variant) => ({
    text: variant.replace(/[()-]/g, "").replace("_", " "),
    features,
    isRare: variant.startsWith("("),
  }));
}

function parseGrid(grid: string): Ending[] {
  const [header = [], ...rows] = grid
    .trim()
    .split("\n")
    .map((line) => line.split("|"));
  const [sharedTag, ...columnTags] = header;
  return rows.flatMap(([rowTag, ...cells]) =>
    cells.flatMap((cell, index) => parseCell(cell, `${sharedTag} ${rowTag} ${columnTags[index]}`)),
  );
}

/**
 * A cell has the features of its row, its column and the top left corner. Spaces separate its
 * variants; "-" is the bare stem, "_" a space, and a variant in parentheses is rare.
 */
export function defineTable(...grids: string[]): EndingTable {
  return memoizeTable(() => grids.flatMap(parseGrid));
}

export function defineCell(tag: string, cell: string): EndingTable {
  return memoizeTable(() => parseCell(cell, tag));
}

export function joinTables(...tables: EndingTable[]): EndingTable {
  return memoizeTable(() => tables.flatMap((table) => table()));
}

export function mapTable(
  table: EndingTable,
  mapEnding: (ending: Ending) => Ending | Ending[],
): EndingTable {
  return memoizeTable(() => table().flatMap(mapEnding));
}

/** Puts `infix` before every ending of `table` and adds the features of `tag`. */
export function deriveTable(infix: string, table: EndingTable, tag = ""): EndingTable {
  const features = parseTag(tag);
  return mapTable(table, (ending) => ({
    ...ending,
    text: infix + ending.text,
    features: { ...ending.features, ...features },
  }));
}

export function markRare(table: EndingTable): EndingTable {
  return mapTable(table, (ending) => ({ ...ending, isRare: true }));
}

/** `table` with the non-empty cells of `grid` in place of its own. */
export function replaceCells(table: EndingTable, grid: string): EndingTable {
  return memoizeTable(() => {
    const replacements = parseGrid(grid);
    const replacedTags = new Set(replacements.map(({ features }) => formatTag(features)));
    const kept = table().filter(({ features }) => !replacedTags.has(formatTag(features)));
    return [...replacements, ...kept];
  });
}
