import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { EmptyState } from "@/lib/components/empty-state";
import { ScreenScroll } from "@/lib/components/screen";
import { useToast } from "@/lib/contexts/toast-context";
import type { PhotoSource } from "@/lib/services/services";
import type { FailureReason } from "./use-photo-reading";

type Props = {
  reason: FailureReason;
  source: PhotoSource;
  onRetake: () => void;
  onPaste: () => void;
  onBack: () => void;
};

export function ReadingFailure({ reason, source, onRetake, onPaste, onBack }: Props): ReactNode {
  const { t } = useTranslation(["capture", "common"]);
  const { showError } = useToast();
  const isPermissionDenied = reason === `${source}_denied`;
  return (
    <ScreenScroll>
      <EmptyState
        mood="puzzled"
        title={t(`failure.${reason}.title`)}
        message={t(`failure.${reason}.message`)}
      >
        {isPermissionDenied ? (
          <Button
            icon="settings"
            label={t("failure.openSettings")}
            onPress={() => void openSettings().then(onBack, showError)}
          />
        ) : (
          <Button icon={source} label={t(`retake.${source}`)} onPress={onRetake} />
        )}
        <Button variant="secondary" icon="paste" label={t("failure.paste")} onPress={onPaste} />
        <Button variant="text" label={t("common:back")} onPress={onBack} />
      </EmptyState>
    </ScreenScroll>
  );
}
