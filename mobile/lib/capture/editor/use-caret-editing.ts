import { useRef, useState } from "react";
import type { TextInputProps } from "react-native";
import type { Selection, TextEdit } from "./greek-input";

type CaretEditing = {
  /** To be spread on the input. */
  selectionProps: Pick<TextInputProps, "selection" | "onSelectionChange">;
  applyEdit: (edit: TextEdit) => void;
};

/** Lets keys outside a text input edit `text` at its caret. */
export function useCaretEditing(
  text: string,
  setText: (text: string) => void,
  focusInput: () => void,
): CaretEditing {
  const selectionRef = useRef<Selection | null>(null);
  // Set only right after an edit: a selection that is always controlled makes the caret jump on Android.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function applyEdit(edit: TextEdit): void {
    const result = edit(text, selectionRef.current ?? { start: text.length, end: text.length });
    focusInput();
    selectionRef.current = { start: result.caret, end: result.caret };
    setText(result.text);
    setForcedSelection(selectionRef.current);
  }

  return {
    applyEdit,
    selectionProps: {
      selection: forcedSelection,
      onSelectionChange: ({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
        setForcedSelection(undefined);
      },
    },
  };
}
