import { useEffect, useState } from "react";
import { selectEntries } from "@/lib/store/selectors";
import { useUserSelector, useUserSession } from "@/lib/store/store-context";
import type { IndexDocuments, IndexGetter } from "./passage-index";

/** Loads an index after the first render and keeps it up to date. Null until it is loaded. */
export function useIndexDocuments<Document>(
  getIndex: IndexGetter<Document>,
): IndexDocuments<Document> | null {
  const index = getIndex(useUserSession());
  const entries = useUserSelector(selectEntries);
  const [documents, setDocuments] = useState(index.getDocuments);
  useEffect(() => {
    void index.updateDocuments().then(setDocuments);
  }, [index, entries]);
  return documents;
}
