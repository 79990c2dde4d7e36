import { LIMITS } from "@chiosa/contract";
import { cutText } from "@chiosa/grammar";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/lib/components/confirm-dialog";
import { useToast } from "@/lib/contexts/toast-context";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import type { SourceForm } from "./use-source-form";

const PART_LENGTH = {
  minLength: LIMITS.sourceTextMinLength,
  maxLength: LIMITS.sourceTextMaxLength,
};
const QUOTED_WORD_COUNT = 5;

/** Keeps the first part of an over-long text in the form and saves the others as drafts. */
export function CutTextDialog({
  form,
  onClose,
}: {
  form: SourceForm;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation("capture");
  const { showToast } = useToast();
  const { saveDraft } = usePassageActions();
  const { values } = form;
  const parts = cutText(values.language, values.sourceText, PART_LENGTH);
  const ending = parts[0]?.split(/\s+/).slice(-QUOTED_WORD_COUNT).join(" ").replace(/\.$/, "");

  function createPartTitle(number: number): string {
    const suffix = t("problem.partSuffix", { number });
    const title = values.title.trim().slice(0, LIMITS.titleMaxLength - suffix.length);
    return title === "" ? "" : title + suffix;
  }

  async function saveRemainder(): Promise<void> {
    const unsavedParts = [...parts];
    try {
      // Last part first, so that after a failure the form holds exactly what was not saved.
      for (const sourceText of parts.slice(1).reverse()) {
        const title = createPartTitle(unsavedParts.length);
        await saveDraft({ ...values, id: randomUUID(), title, sourceText });
        unsavedParts.pop();
      }
    } finally {
      form.setText(unsavedParts.join(" "));
    }
    showToast(t("problem.cutDone"));
  }

  return (
    <ConfirmDialog
      title={t("problem.cutTitle")}
      message={t("problem.cutMessage", { count: parts.length - 1, ending })}
      confirmLabel={t("problem.cutConfirm")}
      onConfirm={saveRemainder}
      onClose={onClose}
    />
  );
}
