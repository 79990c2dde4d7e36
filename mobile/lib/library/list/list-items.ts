import { groupBy } from "@chiosa/grammar/collections";
import type { CatalogEntry } from "../../store/catalog-entry";
import { getDisplayTitle } from "../display-title";
import { getSchoolMonth } from "../school-year";

export const LIBRARY_ORDERS = ["newest", "oldest", "alphabetical"] as const;
export type LibraryOrder = (typeof LIBRARY_ORDERS)[number];

export type ListItem = { key: string } & (
  | { type: "year"; schoolYear: number; passageCount: number }
  | { type: "month"; timestamp: string }
  | { type: "passage"; entry: CatalogEntry }
);

/** `entries` are newest first. */
export function sortEntries(entries: CatalogEntry[], order: LibraryOrder): CatalogEntry[] {
  if (order === "newest") return entries;
  if (order === "oldest") return [...entries].reverse();
  const collator = new Intl.Collator("it", { numeric: true, sensitivity: "base" });
  return entries
    .map((entry) => ({ entry, title: getDisplayTitle(entry) }))
    .sort((first, second) => collator.compare(first.title, second.title))
    .map(({ entry }) => entry);
}

function createPassageItem(entry: CatalogEntry): ListItem {
  return { type: "passage", key: entry.id, entry };
}

/** In date order, `sortedEntries` are grouped by school year and month. */
export function buildListItems(sortedEntries: CatalogEntry[], order: LibraryOrder): ListItem[] {
  if (order === "alphabetical") return sortedEntries.map(createPassageItem);
  const datedEntries = sortedEntries.map((entry) => ({
    entry,
    ...getSchoolMonth(entry.createdAt),
  }));
  const items: ListItem[] = [];
  for (const [schoolYear, year] of groupBy(datedEntries, (dated) => dated.schoolYear)) {
    items.push({ type: "year", key: `${schoolYear}`, schoolYear, passageCount: year.length });
    for (const [monthIndex, month] of groupBy(year, (dated) => dated.monthIndex)) {
      const timestamp = month[0].entry.createdAt;
      items.push({ type: "month", key: `${schoolYear}/${monthIndex}`, timestamp });
      items.push(...month.map(({ entry }) => createPassageItem(entry)));
    }
  }
  return items;
}
