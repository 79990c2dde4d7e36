import type { Sentence } from "@chiosa/contract";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { Badge, ProvenanceBadge } from "@/lib/components/badge";

export function TranslationText({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="translation" selectable>
      {children}
    </AppText>
  );
}

/** Says whether the model or the student wrote the translation of `sentence`. */
export function TranslationBadge({ sentence }: { sentence: Sentence }): ReactNode {
  const { t } = useTranslation("word");
  return sentence.translationCorrection === null ? (
    <ProvenanceBadge provenance="generated" />
  ) : (
    <Badge tone="accent" icon="corrected" label={t("verdict.corrected")} />
  );
}
