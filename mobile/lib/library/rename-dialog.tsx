import { authorSchema, titleSchema, type Passage } from "@chiosa/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Dialog } from "@/lib/components/dialog";
import { FormActions } from "@/lib/components/form-screen";
import { FormTextField } from "@/lib/components/form-text-field";
import { useDraftForm } from "@/lib/hooks/use-draft-form";
import { usePassageActions } from "@/lib/store/use-passage-actions";

const resolver = zodResolver(z.object({ title: titleSchema, author: authorSchema }));

type Props = { passage: Pick<Passage, "id" | "title" | "author">; onClose: () => void };

export function RenameDialog({ passage: { id, title, author }, onClose }: Props): ReactNode {
  const { t } = useTranslation("passage");
  const { updatePassage } = usePassageActions();
  const { form, actions } = useDraftForm({
    draftKey: `${id}/rename`,
    resolver,
    initialValues: { title, author },
    onSave: (values) => updatePassage(id, values),
    onClose,
  });
  return (
    <Dialog title={t("actions.rename")} onClose={onClose}>
      <FormTextField
        autoFocus
        control={form.control}
        name="title"
        label={t("rename.title")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("author")}
      />
      <FormTextField
        control={form.control}
        name="author"
        label={t("rename.author")}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => actions.onSave()}
      />
      <FormActions {...actions} />
    </Dialog>
  );
}
