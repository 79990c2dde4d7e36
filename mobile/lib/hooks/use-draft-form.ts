import type { FieldValues, Resolver, UseFormReturn } from "react-hook-form";
import { useAsyncAction } from "./use-async-action";
import { useStoredForm } from "./use-stored-form";

type Options<Values extends FieldValues> = {
  draftKey: string;
  resolver: Resolver<Values>;
  initialValues: NoInfer<Values>;
  onSave: (values: Values) => Promise<void>;
  /** Called after a save or a cancel. */
  onClose: () => void;
};

export type DraftFormActions = {
  onSave: () => void;
  onCancel: () => void;
  isPending: boolean;
  errorMessage: string | null;
};

/** A form whose values survive leaving the screen and a restart, until it is saved or cancelled. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  resolver,
  initialValues,
  onSave,
  onClose,
}: Options<Values>): { form: UseFormReturn<Values>; actions: DraftFormActions } {
  const { form, clearDraft } = useStoredForm(draftKey, resolver, initialValues);
  const { handleSubmit } = form;

  function closeForm(): void {
    clearDraft();
    onClose();
  }
  const { run, isPending, errorMessage } = useAsyncAction(() =>
    handleSubmit((values) => onSave(values).then(closeForm))(),
  );
  return { form, actions: { onSave: run, onCancel: closeForm, isPending, errorMessage } };
}
