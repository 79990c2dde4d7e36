import { useEffect } from "react";
import { selectMissingCount } from "@/lib/store/selectors";
import { useUserSelector, useUserSession } from "@/lib/store/store-context";
import { getLearningIndex } from "./learning-index";

/** Indexes each batch while a new device fills, so the lexicon's first opening reads few passages. */
export function useLearningIndexPrebuild(): void {
  const session = useUserSession();
  const missingCount = useUserSelector(selectMissingCount);
  useEffect(() => {
    if (missingCount > 0) void getLearningIndex(session).updateDocuments();
  }, [session, missingCount]);
}
