import type { Passage } from "@chiosa/contract";
import { useTranslation } from "react-i18next";
import { PlusBadge } from "@/lib/components/badge";
import type { ListRowProps } from "@/lib/components/list-row";
import { useServices } from "@/lib/contexts/services-context";
import { useToast } from "@/lib/contexts/toast-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { usePaywall } from "@/lib/plus/use-paywall";
import type { FileSharer } from "@/lib/services/services";
import { ANCIENT_FONT_ASSETS } from "@/lib/theme/font-assets";
import { ANCIENT_FONTS } from "@/lib/theme/theme";
import { buildPassageDocument, getDocumentFileName } from "./passage-document";

async function sharePassagePdf(fileSharer: FileSharer, passage: Passage): Promise<void> {
  // iOS prints in a web view that cannot load local files, so the fonts are inlined.
  const [regular, bold] = await Promise.all([
    fileSharer.readAssetAsBase64(ANCIENT_FONT_ASSETS[ANCIENT_FONTS.regular]),
    fileSharer.readAssetAsBase64(ANCIENT_FONT_ASSETS[ANCIENT_FONTS.bold]),
  ]);
  await fileSharer.sharePdf(
    getDocumentFileName(passage),
    buildPassageDocument(passage, { regular, bold }),
  );
}

/** The menu option that exports `passage` as a PDF. It works offline. */
export function usePdfOption(passage: Passage): ListRowProps {
  const { t } = useTranslation("pdf");
  const { fileSharer } = useServices();
  const { showToast, showError } = useToast();
  const { requirePlus } = usePaywall();
  const sharing = useAsyncAction(() => {
    showToast(t("preparing"));
    return sharePassagePdf(fileSharer, passage).catch(showError);
  });
  return {
    icon: "pdf",
    label: t("action"),
    trailing: <PlusBadge />,
    disabled: sharing.isPending,
    onPress: () => requirePlus(sharing.run),
  };
}
