import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Dialog, DialogActions } from "@/lib/components/dialog";
import type { DuplicatePrompt } from "./use-submission";

export function DuplicateDialog({ title, onOpen, onIgnore, onClose }: DuplicatePrompt): ReactNode {
  const { t } = useTranslation("capture");

  function closeWith(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Dialog title={t("duplicate.title")} onClose={onClose}>
      <AppText color="textMuted">{t("duplicate.message", { title })}</AppText>
      <DialogActions>
        <Button
          variant="text"
          label={t("duplicate.translate")}
          onPress={() => closeWith(onIgnore)}
        />
        <Button label={t("duplicate.open")} onPress={() => closeWith(onOpen)} />
      </DialogActions>
    </Dialog>
  );
}
