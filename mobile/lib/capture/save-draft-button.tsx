import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { useIsOnline } from "@/lib/store/use-is-online";
import type { Submission } from "./use-submission";

/** At the foot of the form. Offline, saving a draft is the main action of `GenerationActions`. */
export function SaveDraftButton({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation("capture");
  if (!useIsOnline()) return null;
  return (
    <Button
      variant="text"
      icon="draft"
      label={t("submit.saveDraft")}
      onPress={submission.saveDraft}
      isLoading={submission.isSavingDraft}
      disabled={submission.isGenerating}
    />
  );
}
