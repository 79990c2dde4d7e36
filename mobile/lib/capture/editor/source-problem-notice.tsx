import { LIMITS } from "@chiosa/contract";
import { guessLanguage } from "@chiosa/grammar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { Notice } from "@/lib/components/notice";
import { CutTextDialog } from "./cut-text-dialog";
import type { SourceForm } from "./use-source-form";

function TooLongNotice({ form }: { form: SourceForm }): ReactNode {
  const { t } = useTranslation("capture");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { length } = form.values.sourceText.trim();
  return (
    <Notice
      tone="warning"
      message={t("problem.tooLong", { length, maxLength: LIMITS.sourceTextMaxLength })}
    >
      <Button variant="secondary" label={t("problem.cut")} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <CutTextDialog form={form} onClose={() => setIsDialogOpen(false)} />}
    </Notice>
  );
}

/** Names what blocks generation, with the action that resolves it. */
export function SourceProblemNotice({ form }: { form: SourceForm }): ReactNode {
  const { t } = useTranslation("capture");
  if (form.problem === null) return null;
  if (form.problem === "too_long") return <TooLongNotice form={form} />;
  if (form.problem !== "wrong_script") {
    return <Notice tone="warning" message={t(`problem.${form.problem}`)} />;
  }

  const scriptLanguage = guessLanguage(form.values.sourceText);
  return (
    <Notice tone="warning" message={t(`problem.wrongScript.${scriptLanguage}`)}>
      <Button
        variant="secondary"
        label={t(`problem.switchTo.${scriptLanguage}`)}
        onPress={() => form.setLanguage(scriptLanguage)}
      />
    </Notice>
  );
}
