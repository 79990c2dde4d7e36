import type { Language } from "@chiosa/grammar";
import { useCallback } from "react";
import { selectEntries } from "@/lib/store/selectors";
import { useUserSession } from "@/lib/store/store-context";
import { createPassageLink, type PassageLink } from "./display-title";
import { findDuplicate } from "./search/find-duplicate";
import { getSearchIndex } from "./search/search-index";

type DuplicateFinder = (language: Language, text: string) => Promise<PassageLink | null>;

/** The finder works offline and never rejects. */
export function useFindDuplicate(): DuplicateFinder {
  const session = useUserSession();
  return useCallback(
    async (language, text) => {
      const documents = await getSearchIndex(session).updateDocuments();
      const entries = selectEntries(session.store.getState());
      const duplicate = findDuplicate(entries, documents, { language, text });
      return duplicate && createPassageLink(duplicate);
    },
    [session],
  );
}
