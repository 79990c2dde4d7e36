import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/lib/components/confirm-dialog";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { getDisplayTitle, type Titled } from "./display-title";

type Props = { passage: Titled & { id: string }; onDeleted?: () => void; onClose: () => void };

export function DeletePassageDialog({ passage, onDeleted, onClose }: Props): ReactNode {
  const { t } = useTranslation(["library", "common"]);
  const { deletePassage } = usePassageActions();
  return (
    <ConfirmDialog
      isDestructive
      title={t("delete.title")}
      message={t("delete.message", { title: getDisplayTitle(passage) })}
      confirmLabel={t("common:delete")}
      onConfirm={() => deletePassage(passage.id).then(onDeleted)}
      onClose={onClose}
    />
  );
}
