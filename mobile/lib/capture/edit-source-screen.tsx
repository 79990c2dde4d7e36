import type { Passage } from "@chiosa/contract";
import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { ConfirmDialog } from "@/lib/components/confirm-dialog";
import { IconButton } from "@/lib/components/icon-button";
import { Screen } from "@/lib/components/screen";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { SourceEditor } from "./editor/source-editor";
import { useSourceForm, type SourceForm } from "./editor/use-source-form";
import { GenerationActions } from "./generation-actions";
import { QuotaCounter } from "./quota-counter";
import { RevisionActions } from "./revision-actions";
import { SaveDraftButton } from "./save-draft-button";
import { useSubmission } from "./use-submission";

type EditorProps = { passage: Passage; form: SourceForm };

function DraftEditor({ passage, form }: EditorProps): ReactNode {
  const { t } = useTranslation("capture");
  const submission = useSubmission({
    passageId: passage.id,
    form,
    onSaved: form.markSaved,
    openRoute: (href) => router.dismissTo(href),
  });
  return (
    <SourceEditor
      form={form}
      aboveText={<ScreenTitle title={t("edit.title")} />}
      belowDetails={
        <>
          <QuotaCounter />
          <SaveDraftButton submission={submission} />
        </>
      }
      actions={<GenerationActions submission={submission} />}
    />
  );
}

function RevisionEditor({ passage, form }: EditorProps): ReactNode {
  const { t } = useTranslation("capture");
  return (
    <SourceEditor
      form={form}
      aboveText={<ScreenTitle title={t("edit.title")} subtitle={t("edit.freeHint")} />}
      actions={<RevisionActions passage={passage} form={form} />}
    />
  );
}

export function EditSourceScreen({ passage }: { passage: Passage }): ReactNode {
  const { t } = useTranslation("capture");
  const { id, sourceText, language, title, author } = passage;
  const savedValues = { sourceText, baseSourceText: sourceText, language, title, author };
  const form = useSourceForm(`${id}:source`, savedValues);
  const [isConfirmingRevert, setIsConfirmingRevert] = useState(false);
  const Editor = passage.countedWeek === null ? DraftEditor : RevisionEditor;

  // The text can be saved while the editor stays open, as when the paywall interrupts.
  const { values, setValue } = form;
  const isBaseOutdated =
    values.sourceText.trim() === sourceText && values.baseSourceText !== sourceText;
  useEffect(() => {
    if (isBaseOutdated) setValue("baseSourceText", sourceText);
  }, [isBaseOutdated, sourceText, setValue]);

  return (
    <Screen>
      <TopBar>
        {!shallowEqual(form.values, savedValues) && (
          <IconButton
            icon="undo"
            label={t("edit.revert")}
            onPress={() => setIsConfirmingRevert(true)}
          />
        )}
      </TopBar>
      <Editor passage={passage} form={form} />
      {isConfirmingRevert && (
        <ConfirmDialog
          isDestructive
          title={t("edit.revertTitle")}
          message={t("edit.revertMessage")}
          confirmLabel={t("edit.revertConfirm")}
          onConfirm={() => form.resetForm(savedValues)}
          onClose={() => setIsConfirmingRevert(false)}
        />
      )}
    </Screen>
  );
}
