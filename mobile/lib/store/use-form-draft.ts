import { useCallback } from "react";
import { useUserSelector, useUserSession } from "./store-context";
import { formDraftsSlice } from "./user-slices";

const { setDraft, clearDraft } = formDraftsSlice.actions;

/** A JSON value that survives a restart. A `key` that starts with a passage id is removed with it. */
export function useFormDraft<Value>(
  key: string,
  initialValue: Value,
): [value: Value, setValue: (value: Value) => void, clear: () => void] {
  const { store } = useUserSession();
  const storedValue = useUserSelector((state) => state.formDrafts.values[key] as Value | undefined);
  const setValue = useCallback(
    // Redux Toolkit freezes what it stores, and a form library goes on mutating its own values.
    (value: Value) =>
      void store.dispatch(setDraft({ key, value: JSON.parse(JSON.stringify(value)) })),
    [store, key],
  );
  const clear = useCallback(() => void store.dispatch(clearDraft(key)), [store, key]);
  return [storedValue === undefined ? initialValue : storedValue, setValue, clear];
}
