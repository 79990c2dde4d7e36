import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/lib/components/card";
import { ConfirmDialog } from "@/lib/components/confirm-dialog";
import { ListRow } from "@/lib/components/list-row";
import { useIsOnline } from "@/lib/store/use-is-online";
import { usePendingChangeCount } from "@/lib/store/use-pending-change-count";
import { useSession } from "@/lib/store/use-session";

/** Sign-out and account deletion, each with its confirmation. */
export function SessionRows(): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const { signOut, deleteAccount } = useSession();
  const isOnline = useIsOnline();
  const pendingChangeCount = usePendingChangeCount();
  const [openDialog, setOpenDialog] = useState<"signOut" | "deleteAccount" | null>(null);
  const pendingWarning =
    pendingChangeCount > 0 ? `${t("signOut.pending", { count: pendingChangeCount })}\n\n` : "";

  return (
    <>
      <RowGroup>
        <ListRow
          icon="signOut"
          label={t("signOut.action")}
          onPress={() => setOpenDialog("signOut")}
        />
        <ListRow
          icon="delete"
          label={t("deleteAccount.action")}
          description={isOnline ? undefined : t("common:offline")}
          isDestructive
          disabled={!isOnline}
          onPress={() => setOpenDialog("deleteAccount")}
        />
      </RowGroup>
      {openDialog === "signOut" && (
        <ConfirmDialog
          title={t("signOut.title")}
          message={pendingWarning + t("signOut.message")}
          confirmLabel={t("signOut.action")}
          isDestructive={pendingChangeCount > 0}
          onConfirm={signOut}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === "deleteAccount" && (
        <ConfirmDialog
          title={t("deleteAccount.title")}
          message={t("deleteAccount.message")}
          confirmLabel={t("deleteAccount.confirm")}
          isDestructive
          onConfirm={deleteAccount}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
