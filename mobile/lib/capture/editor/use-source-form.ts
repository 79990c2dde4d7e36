import { LIMITS } from "@chiosa/contract";
import { cleanPastedText, guessLanguage, type CleanedText } from "@chiosa/grammar";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useStoredForm } from "@/lib/hooks/use-stored-form";
import { cleanPastedChange } from "./pasted-text";
import {
  findSourceProblem,
  sourceValuesSchema,
  type SourceProblem,
  type SourceValues,
} from "./source-values";

type Paste = CleanedText & { uncleanedText: string };
type Details = Pick<SourceValues, "title" | "author">;

export type SourceForm = Pick<
  UseFormReturn<SourceValues>,
  "control" | "handleSubmit" | "setFocus" | "setValue"
> & {
  values: SourceValues;
  problem: SourceProblem | null;
  /** The paste that produced the current text, or null once the text has changed again. */
  lastPaste: Paste | null;
  setLanguage: (language: SourceValues["language"]) => void;
  /** The language follows the text whenever its script changes. */
  setText: (text: string) => void;
  /** `setText` for a change made in the field, which may be a paste. */
  enterText: (text: string) => void;
  appendPastedText: (pastedText: string) => void;
  /** Fills in the title and author where they are still empty. */
  offerDetails: (details: Details) => void;
  /** Shows `values` and removes the stored draft. */
  resetForm: (values: SourceValues) => void;
  /** Makes the current text the base of any further edit, and removes the stored draft. */
  markSaved: () => void;
};

/** The form of a passage's source. What is typed is stored under `draftKey` until `resetForm`. */
export function useSourceForm(draftKey: string, initialValues: SourceValues): SourceForm {
  const { form, clearDraft } = useStoredForm(
    draftKey,
    zodResolver(sourceValuesSchema),
    initialValues,
  );
  const { control, getFieldState, getValues, handleSubmit, reset, setFocus, setValue } = form;
  const values = useWatch({ control, compute: (currentValues: SourceValues) => currentValues });
  const [paste, setPaste] = useState<Paste | null>(null);

  function setText(text: string): void {
    const language = guessLanguage(text);
    if (text.trim() !== "" && language !== guessLanguage(getValues("sourceText"))) {
      setValue("language", language);
    }
    setValue("sourceText", text, { shouldValidate: getFieldState("sourceText").invalid });
  }

  function offerDetails({ title, author }: Details): void {
    if (!getValues("title")) setValue("title", title.slice(0, LIMITS.titleMaxLength));
    if (!getValues("author")) setValue("author", author.slice(0, LIMITS.authorMaxLength));
  }

  function applyPaste(newPaste: Paste): void {
    setText(newPaste.text);
    offerDetails(newPaste);
    setPaste(newPaste);
  }

  function enterText(text: string): void {
    const cleaned = cleanPastedChange(getValues("sourceText"), text);
    if (cleaned) applyPaste({ ...cleaned, uncleanedText: text });
    else setText(text);
  }

  function appendPastedText(pastedText: string): void {
    const appendToText = (addition: string): string =>
      `${getValues("sourceText")} ${addition}`.trim();
    const cleaned = cleanPastedText(pastedText);
    applyPaste({
      ...cleaned,
      text: appendToText(cleaned.text),
      uncleanedText: appendToText(pastedText),
    });
  }

  function resetForm(newValues: SourceValues): void {
    reset(newValues);
    clearDraft();
  }

  return {
    control,
    handleSubmit,
    setFocus,
    setValue,
    values,
    problem: findSourceProblem(values),
    lastPaste: paste?.text === values.sourceText ? paste : null,
    setLanguage: (language) => setValue("language", language),
    setText,
    enterText,
    appendPastedText,
    offerDetails,
    resetForm,
    markSaved: () => resetForm({ ...values, baseSourceText: values.sourceText.trim() }),
  };
}
