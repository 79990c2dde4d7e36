import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Dialog, DialogActions } from "./dialog";
import { ErrorNotice } from "./notice";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when this succeeds, and shows the error when it fails. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Dialog title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      <ErrorNotice message={confirmation.errorMessage} />
      <DialogActions>
        <Button
          variant="text"
          label={t("cancel")}
          onPress={onClose}
          disabled={confirmation.isPending}
        />
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={confirmation.run}
          isLoading={confirmation.isPending}
        />
      </DialogActions>
    </Dialog>
  );
}
