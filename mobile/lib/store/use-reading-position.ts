import { useCallback } from "react";
import { useUserSelector, useUserSession } from "./store-context";
import { localSlice } from "./user-slices";

/** The sentence at which the student left the passage. Available from the first render. */
export function useReadingPosition(
  id: string,
): [sentenceIndex: number, setSentenceIndex: (sentenceIndex: number) => void] {
  const { store } = useUserSession();
  const position = useUserSelector((state) => state.local.readingPositions[id] ?? 0);
  const setPosition = useCallback(
    (sentenceIndex: number) =>
      void store.dispatch(localSlice.actions.setReadingPosition({ id, sentenceIndex })),
    [store, id],
  );
  return [position, setPosition];
}
