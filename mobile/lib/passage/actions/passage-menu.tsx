import type { Passage } from "@chiosa/contract";
import { router } from "expo-router";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlusBadge } from "@/lib/components/badge";
import { ConfirmDialog } from "@/lib/components/confirm-dialog";
import { IconButton } from "@/lib/components/icon-button";
import type { ListRowProps } from "@/lib/components/list-row";
import { OptionSheet } from "@/lib/components/option-sheet";
import { goBack } from "@/lib/components/top-bar";
import { DeletePassageDialog } from "@/lib/library/delete-passage-dialog";
import { getDisplayTitle } from "@/lib/library/display-title";
import { RenameDialog } from "@/lib/library/rename-dialog";
import { usePdfOption } from "@/lib/pdf/use-pdf-option";
import { usePracticeLinks } from "@/lib/practice/use-practice-links";
import { useIsOnline } from "@/lib/store/use-is-online";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { usePassagePhotos } from "@/lib/store/use-passage-photos";
import { hasAnalysis } from "../generation-state";

type Overlay = "menu" | "tutor" | "rename" | "regenerate" | "delete";

export const PassageMenu = memo(function PassageMenu({ passage }: { passage: Passage }): ReactNode {
  const { t } = useTranslation(["passage", "common"]);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { id } = passage;
  const isOnline = useIsOnline();
  const hasPhotos = usePassagePhotos(id).length > 0;
  const { generate } = usePassageActions();
  const { openTutor } = usePracticeLinks(passage);
  const pdfOption = usePdfOption(passage);

  const options: (ListRowProps | false)[] = [
    hasAnalysis(passage) && {
      icon: "tutor",
      label: t("actions.tutor"),
      trailing: <PlusBadge />,
      onPress: () => setOverlay("tutor"),
    },
    hasAnalysis(passage) && pdfOption,
    hasPhotos && {
      icon: "gallery",
      label: t("actions.photo"),
      onPress: () => router.navigate({ pathname: "/passage/[id]/photos", params: { id } }),
    },
    { icon: "edit", label: t("actions.rename"), onPress: () => setOverlay("rename") },
    passage.status !== "generating" && {
      icon: "draft",
      label: t("actions.editSource"),
      onPress: () => router.navigate({ pathname: "/passage/[id]/edit", params: { id } }),
    },
    passage.status === "ready" && {
      icon: "retry",
      label: t("actions.regenerate"),
      description: isOnline ? undefined : t("common:offline"),
      disabled: !isOnline,
      onPress: () => setOverlay("regenerate"),
    },
    {
      icon: "delete",
      label: t("common:delete"),
      isDestructive: true,
      onPress: () => setOverlay("delete"),
    },
  ];

  return (
    <>
      <IconButton icon="more" label={t("actions.menu")} onPress={() => setOverlay("menu")} />
      {overlay === "menu" && (
        <OptionSheet
          title={getDisplayTitle(passage)}
          options={options.filter((option) => option !== false)}
          onClose={closeOverlay}
        />
      )}
      {overlay === "tutor" && (
        <OptionSheet
          title={t("actions.chooseSentence")}
          options={passage.sentences.map((sentence) => ({
            label: t("sentenceNumber", { number: sentence.index + 1 }),
            description: getDisplayTitle({ title: "", sourceText: sentence.original }),
            onPress: () => openTutor(sentence),
          }))}
          onClose={closeOverlay}
        />
      )}
      {overlay === "rename" && <RenameDialog passage={passage} onClose={closeOverlay} />}
      {overlay === "regenerate" && (
        <ConfirmDialog
          title={t("regenerate.title")}
          message={t("regenerate.message")}
          confirmLabel={t("actions.regenerate")}
          onConfirm={() => generate(id)}
          onClose={closeOverlay}
        />
      )}
      {overlay === "delete" && (
        <DeletePassageDialog passage={passage} onDeleted={goBack} onClose={closeOverlay} />
      )}
    </>
  );
});
