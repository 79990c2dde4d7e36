import { useEffect } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import { useFormDraft } from "@/lib/store/use-form-draft";

/** A form whose values survive leaving the screen and a restart, until `clearDraft` is called. */
export function useStoredForm<Values extends FieldValues>(
  draftKey: string,
  resolver: Resolver<Values>,
  initialValues: NoInfer<Values>,
): { form: UseFormReturn<Values>; clearDraft: () => void } {
  const [draft, setDraft, clearDraft] = useFormDraft(draftKey, initialValues);
  const form = useForm({ resolver, defaultValues: draft as DefaultValues<Values> });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => setDraft(values) }),
    [subscribe, setDraft],
  );
  return { form, clearDraft };
}
