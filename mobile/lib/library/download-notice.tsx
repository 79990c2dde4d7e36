import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { Card } from "@/lib/components/card";
import { ProgressBar } from "@/lib/components/progress-bar";
import { selectEntries, selectIsSyncStalled, selectMissingCount } from "@/lib/store/selectors";
import { useUserSelector } from "@/lib/store/store-context";

/** The progress of filling a new device. Renders nothing once every passage is on it. */
export function DownloadNotice(): ReactNode {
  const { t } = useTranslation("library");
  const total = useUserSelector((state) => selectEntries(state).length);
  const done = total - useUserSelector(selectMissingCount);
  const isStalled = useUserSelector(selectIsSyncStalled);

  if (done === total) return null;
  const message = t(isStalled ? "sync.downloadPaused" : "sync.downloading", { done, total });
  return (
    <Card>
      <AppText variant="caption">{message}</AppText>
      <ProgressBar fraction={done / total} label={message} />
    </Card>
  );
}
