import type { PassageStatus } from "@chiosa/contract";
import type { ConstructionType, Language } from "@chiosa/grammar";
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

/** Spellings that differ only in case are one author. */
export function listAuthors(entries: CatalogEntry[]): string[] {
  const authors = new Map(entries.map(({ author }) => [author.toLowerCase(), author]));
  return [...authors.values()].filter(Boolean).sort(new Intl.Collator("it").compare);
}

export function listConstructionTypes(entries: CatalogEntry[]): ConstructionType[] {
  return [...new Set(entries.flatMap(({ constructionTypes }) => constructionTypes))].sort();
}
