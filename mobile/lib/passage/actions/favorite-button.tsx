import type { Passage } from "@chiosa/contract";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/lib/components/icon-button";
import { useTheme } from "@/lib/contexts/theme-context";
import { useToast } from "@/lib/contexts/toast-context";
import { usePassageActions } from "@/lib/store/use-passage-actions";

export const FavoriteButton = memo(function FavoriteButton({
  passage,
}: {
  passage: Passage;
}): ReactNode {
  const { t } = useTranslation("passage");
  const { colors } = useTheme();
  const { showError } = useToast();
  const { updatePassage } = usePassageActions();
  const { id, isFavorite } = passage;
  return (
    <IconButton
      icon={isFavorite ? "favorite" : "notFavorite"}
      color={isFavorite ? colors.accent : undefined}
      label={t(isFavorite ? "actions.removeFavorite" : "actions.addFavorite")}
      onPress={() => void updatePassage(id, { isFavorite: !isFavorite }).catch(showError)}
    />
  );
});
