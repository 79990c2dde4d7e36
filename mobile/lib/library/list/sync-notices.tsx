import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RowGroup } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { ListRow } from "@/lib/components/list-row";
import { Notice } from "@/lib/components/notice";
import { selectIsOnline, selectWaitingMutations } from "@/lib/store/selectors";
import { useUserSelector } from "@/lib/store/store-context";
import { SPACING } from "@/lib/theme/theme";
import { DownloadNotice } from "../download-notice";
import { OutboxSheet } from "./outbox-sheet";

function OutboxRow({ count, hasRefusals }: { count: number; hasRefusals: boolean }): ReactNode {
  const { t } = useTranslation("library");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={hasRefusals ? "error" : "sync"}
          label={t(hasRefusals ? "sync.refused" : "sync.pending", { count })}
          isDestructive={hasRefusals}
          trailing={<Icon name="next" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <OutboxSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Sync failures, download progress and waiting edits. Empty when there are none. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation("library");
  const isOnline = useUserSelector(selectIsOnline);
  const failure = useUserSelector((state) => state.syncStatus.failure);
  const waitingCount = useUserSelector((state) => selectWaitingMutations(state).length);
  const refusedCount = useUserSelector((state) => state.outbox.refused.length);

  return (
    <View style={styles.notices}>
      {failure === "storage" && <Notice tone="danger" message={t("sync.storageFailure")} />}
      {!isOnline && <Notice icon="offline" message={t("sync.offline")} />}
      {isOnline && failure === "server" && (
        <Notice tone="warning" message={t("sync.serverFailure")} />
      )}
      <DownloadNotice />
      {refusedCount + waitingCount > 0 && (
        <OutboxRow count={refusedCount || waitingCount} hasRefusals={refusedCount > 0} />
      )}
      {/* Adds a gap after the last notice, and no height when there is none. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
