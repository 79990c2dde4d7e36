import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DraftFormActions } from "@/lib/hooks/use-draft-form";
import { SPACING } from "@/lib/theme/theme";
import { Button } from "./button";
import { Divider } from "./card";
import { DialogActions } from "./dialog";
import { ErrorNotice } from "./notice";
import { Screen, ScreenScroll } from "./screen";
import { TopBar } from "./top-bar";

export function FormActions({
  onSave,
  onCancel,
  isPending,
  errorMessage,
}: DraftFormActions): ReactNode {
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
}: PropsWithChildren<{ actions: DraftFormActions }>): ReactNode {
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
