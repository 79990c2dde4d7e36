import type { Passage, Sentence } from "@chiosa/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { ConfirmDialog } from "@/lib/components/confirm-dialog";
import { ErrorNotice } from "@/lib/components/notice";
import { goBack } from "@/lib/components/top-bar";
import { useToast } from "@/lib/contexts/toast-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { getDisplayTitle } from "@/lib/library/display-title";
import { useIsOnline } from "@/lib/store/use-is-online";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { findDroppedSentences } from "./dropped-sentences";
import type { SourceValues } from "./editor/source-values";
import type { SourceForm } from "./editor/use-source-form";

/** Saves the edit of a passage that was already counted. The server then regenerates it for free. */
export function RevisionActions({
  passage,
  form,
}: {
  passage: Passage;
  form: SourceForm;
}): ReactNode {
  const { t } = useTranslation(["capture", "common"]);
  const { showToast } = useToast();
  const { saveDraft } = usePassageActions();
  const isOnline = useIsOnline();
  const [droppedSentences, setDroppedSentences] = useState<Sentence[]>([]);
  const [firstDroppedSentence] = droppedSentences;
  const { values } = form;
  const isSourceChanged =
    values.sourceText.trim() !== passage.sourceText || values.language !== passage.language;

  async function saveRevision(): Promise<void> {
    await saveDraft({ ...values, id: passage.id });
    form.markSaved();
    if (!isOnline) showToast(t("edit.savedOffline"));
    goBack();
  }

  const saving = useAsyncAction(async (validValues: SourceValues) => {
    const sentences = isSourceChanged ? findDroppedSentences(passage, validValues) : [];
    if (sentences.length > 0) setDroppedSentences(sentences);
    else await saveRevision();
  });

  return (
    <>
      <ErrorNotice message={saving.errorMessage} />
      <Button
        label={t(isSourceChanged && isOnline ? "edit.regenerate" : "common:save")}
        onPress={() => void form.handleSubmit((validValues) => saving.run(validValues))()}
        isLoading={saving.isPending}
        disabled={form.problem !== null}
      />
      {firstDroppedSentence && (
        <ConfirmDialog
          isDestructive
          title={t("edit.dropTitle")}
          message={t("edit.dropMessage", {
            count: droppedSentences.length,
            opening: getDisplayTitle({ title: "", sourceText: firstDroppedSentence.original }),
          })}
          confirmLabel={t("edit.dropConfirm")}
          onConfirm={saveRevision}
          onClose={() => setDroppedSentences([])}
        />
      )}
    </>
  );
}
