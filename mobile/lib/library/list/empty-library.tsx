import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "@/lib/components/button";
import { EmptyState, LoadingState } from "@/lib/components/empty-state";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { selectHasSynced, selectIsSyncStalled } from "@/lib/store/selectors";
import { useUserSelector, useUserSession } from "@/lib/store/store-context";
import { CaptureButton } from "../capture-button";
import { SyncNotices } from "./sync-notices";

/** Before the first sync, an empty device does not mean an empty library. */
export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation(["library", "common"]);
  const hasSynced = useUserSelector(selectHasSynced);
  const isSyncStalled = useUserSelector(selectIsSyncStalled);
  const retry = useAsyncAction(useUserSession().engine.runCycle);

  if (!hasSynced && !isSyncStalled) return <LoadingState />;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <SyncNotices />
      {hasSynced ? (
        <EmptyState title={t("empty.title")} message={t("empty.message")}>
          <CaptureButton />
        </EmptyState>
      ) : (
        <EmptyState mood="sleeping" title={t("notSynced.title")} message={t("notSynced.message")}>
          <Button label={t("common:retry")} onPress={retry.run} isLoading={retry.isPending} />
        </EmptyState>
      )}
    </ScrollView>
  );
}
