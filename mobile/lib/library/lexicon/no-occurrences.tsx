import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { EmptyState } from "@/lib/components/empty-state";
import { ScreenScroll } from "@/lib/components/screen";
import { DownloadNotice } from "../download-notice";

/** For a lemma or construction that no passage on the device holds, such as after a deletion. */
export function NoOccurrences(): ReactNode {
  const { t } = useTranslation("library");
  return (
    <ScreenScroll>
      <DownloadNotice />
      <EmptyState mood="puzzled" title={t("lexicon.noOccurrences")}>
        <Button label={t("lexicon.open")} onPress={() => router.dismissTo("/lexicon")} />
      </EmptyState>
    </ScreenScroll>
  );
}
