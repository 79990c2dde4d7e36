import { createLookupKey, type Language } from "@chiosa/grammar";
import { useMemo } from "react";
import { selectEntries } from "@/lib/store/selectors";
import { useUserSelector } from "@/lib/store/store-context";
import { createPassageLink, type PassageLink } from "./display-title";
import { getSearchIndex } from "./search/search-index";
import { useIndexDocuments } from "./use-index-documents";

/** Every passage on the device that has `lemma`, newest first. Empty until the index is loaded. */
export function useLemmaPassages(language: Language, lemma: string): PassageLink[] {
  const entries = useUserSelector(selectEntries);
  const documents = useIndexDocuments(getSearchIndex);
  return useMemo(() => {
    const delimitedKey = `|${createLookupKey(language, lemma)}|`;
    return entries
      .filter((entry) => entry.language === language)
      .filter((entry) => documents?.get(entry.id)?.lemmas.includes(delimitedKey))
      .map(createPassageLink);
  }, [entries, documents, language, lemma]);
}
