import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "@/lib/components/option-sheet";
import { useToast } from "@/lib/contexts/toast-context";
import type { CatalogEntry } from "@/lib/store/catalog-entry";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { getDisplayTitle } from "../display-title";

type Props = {
  entry: CatalogEntry;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
};

export function RowMenu({ entry, onRename, onDelete, onClose }: Props): ReactNode {
  const { t } = useTranslation(["library", "common"]);
  const { showError } = useToast();
  const { updatePassage } = usePassageActions();
  const { id, isFavorite } = entry;
  return (
    <OptionSheet
      title={getDisplayTitle(entry)}
      onClose={onClose}
      options={[
        {
          icon: isFavorite ? "favorite" : "notFavorite",
          label: t(isFavorite ? "row.removeFavorite" : "row.addFavorite"),
          onPress: () => void updatePassage(id, { isFavorite: !isFavorite }).catch(showError),
        },
        { icon: "edit", label: t("row.rename"), onPress: onRename },
        { icon: "delete", label: t("common:delete"), isDestructive: true, onPress: onDelete },
      ]}
    />
  );
}
