import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { OptionSheet } from "@/lib/components/option-sheet";
import type { PhotoSource } from "@/lib/services/services";

export function AddPhotoButton({ onPick }: { onPick: (source: PhotoSource) => void }): ReactNode {
  const { t } = useTranslation("capture");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="addPhoto"
        label={t("photo.add")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t("photo.addTitle")}
          options={[
            { icon: "camera", label: t("start.camera"), onPress: () => onPick("camera") },
            { icon: "gallery", label: t("photo.addFromGallery"), onPress: () => onPick("gallery") },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
