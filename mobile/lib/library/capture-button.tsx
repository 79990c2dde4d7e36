import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";

function openCapture(): void {
  if (router.canDismiss()) router.dismissTo("/capture");
  else router.navigate("/capture");
}

export function CaptureButton(): ReactNode {
  const { t } = useTranslation("library");
  return <Button icon="camera" label={t("capture")} onPress={openCapture} />;
}
