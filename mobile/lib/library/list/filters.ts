import type { PassageStatus } from "@chiosa/contract";
import type { ConstructionType, Language } from "@chiosa/grammar";
import { groupBy } from "@chiosa/grammar/collections";
import type { CatalogEntry } from "../../store/catalog-entry";

/** An absent filter lets every passage through. */
export type Filters = {
  isFavorite?: true;
  language?: Language;
  status?: PassageStatus;
  author?: string;
  construction?: ConstructionType;
};

/** One value of one filter. */
export type FilterChoice = {
  [Name in keyof Filters]-?: { name: Name; value: NonNullable<Filters[Name]> };
}[keyof Filters];

export function listChoices(filters: Filters): FilterChoice[] {
  return Object.entries(filters).map(([name, value]) => ({ name, value }) as FilterChoice);
}

export function toggleChoice(filters: Filters, { name, value }: FilterChoice): Filters {
  const { [name]: currentValue, ...otherFilters } = filters;
  return currentValue === value ? otherFilters : { ...filters, [name]: value };
}

export function filterEntries(entries: CatalogEntry[], filters: Filters): CatalogEntry[] {
  const { isFavorite, language, status, author, construction } = filters;
  return entries.filter(
    (entry) =>
      (!isFavorite || entry.isFavorite) &&
      (!language || entry.language === language) &&
      (!status || entry.status === status) &&
      (!author || entry.author.toLowerCase() === author.toLowerCase()) &&
      (!construction || entry.constructionTypes.includes(construction)),
  );
}

/** The distinct `values`, most frequent first. Spellings that differ only in case are one value. */
function sortByFrequency<Value extends string>(values: Value[]): Value[] {
  return [...groupBy(values, (value) => value.toLowerCase()).values()]
    .sort((first, second) => second.length - first.length)
    .map(([value]) => value);
}

export function listAuthors(entries: CatalogEntry[]): string[] {
  return sortByFrequency(entries.map(({ author }) => author).filter(Boolean));
}

export function listConstructionTypes(entries: CatalogEntry[]): ConstructionType[] {
  return sortByFrequency(entries.flatMap(({ constructionTypes }) => constructionTypes));
}
