import { type PropsWithChildren, type ReactNode } from "react";
import { type FieldValues, type Resolver, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/lib/components/button";
import { Divider } from "@/lib/components/card";
import { DialogActions } from "@/lib/components/dialog";
import { ErrorNotice } from "@/lib/components/notice";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { TopBar } from "@/lib/components/top-bar";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { useStoredForm } from "@/lib/hooks/use-stored-form";
import { SPACING } from "@/lib/theme/theme";

type Options<Values extends FieldValues> = {
  draftKey: string;
  resolver: Resolver<Values>;
  initialValues: NoInfer<Values>;
  onSave: (values: Values) => Promise<void>;
  /** Called after a save or a cancel. */
  onClose: () => void;
};

type ActionProps = {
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
}: Options<Values>): { form: UseFormReturn<Values>; actions: ActionProps } {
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

export function FormActions({ onSave, onCancel, isPending, errorMessage }: ActionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <DialogActions>
        <Button variant="text" label={t("cancel")} onPress={onCancel} disabled={isPending} />
        <Button
          label={t("save")}
          onPress={onSave}
          isLoading={isPending}
          style={{ minWidth: 120 }}
        />
      </DialogActions>
    </>
  );
}

/** A scrolling form with its buttons docked above the keyboard. */
export function FormScreen({
  actions,
  children,
}: PropsWithChildren<{ actions: ActionProps }>): ReactNode {
  return (
    <Screen>
      <TopBar />
      <ScreenScroll>{children}</ScreenScroll>
      <Divider />
      <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
        <FormActions {...actions} />
      </View>
    </Screen>
  );
}
