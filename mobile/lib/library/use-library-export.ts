import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/contexts/services-context";
import { useToast } from "@/lib/contexts/toast-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { selectHasSynced, selectMissingCount } from "@/lib/store/selectors";
import { useUserSession } from "@/lib/store/store-context";
import { writeExport } from "./export/write-export";

/** Shares the whole library as one file. An incomplete library, or a failure, gets a toast. */
export function useLibraryExport(): { exportLibrary: () => void; isExporting: boolean } {
  const { t } = useTranslation("library");
  const { fileSharer } = useServices();
  const { showToast, showError } = useToast();
  const session = useUserSession();

  const { run, isPending } = useAsyncAction(async () => {
    const state = session.store.getState();
    const missingCount = selectMissingCount(state);
    if (!selectHasSynced(state)) return showToast(t("export.notSynced"));
    if (missingCount > 0) return showToast(t("export.incomplete", { count: missingCount }));

    const date = new Date().toISOString().slice(0, "YYYY-MM-DD".length);
    await fileSharer
      .shareJson(t("export.fileName", { date }), (append) => writeExport(session, append))
      .catch(showError);
  });
  return { exportLibrary: run, isExporting: isPending };
}
