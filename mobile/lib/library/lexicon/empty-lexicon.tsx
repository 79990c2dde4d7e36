import type { Language } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/lib/components/empty-state";
import { ScreenScroll } from "@/lib/components/screen";
import { CaptureButton } from "../capture-button";

export type LexiconSection = Language | "constructions";

export function EmptyLexicon({ section }: { section: LexiconSection }): ReactNode {
  const { t } = useTranslation("library");
  return (
    <ScreenScroll>
      <EmptyState
        mood="reading"
        title={t(`lexicon.empty.${section}`)}
        message={t("lexicon.empty.message")}
      >
        <CaptureButton />
      </EmptyState>
    </ScreenScroll>
  );
}
