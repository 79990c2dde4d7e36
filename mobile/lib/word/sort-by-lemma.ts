import { removeDiacritics } from "@chiosa/grammar";

/** In dictionary order: case, diacritics and the hyphen of an enclitic do not count. */
export function sortByLemma<Item>(items: Item[], getLemma: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: removeDiacritics(getLemma(item)).toLowerCase().replace("-", "") }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}
