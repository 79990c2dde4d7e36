import type { Passage } from "@chiosa/contract";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { useLemmaPassages } from "@/lib/library/use-lemma-passages";

export const LemmaPassagesLink = memo(function LemmaPassagesLink({
  passage,
  lemma,
}: {
  passage: Passage;
  lemma: string;
}): ReactNode {
  const { t } = useTranslation("word");
  const { language } = passage;
  const count = useLemmaPassages(language, lemma).filter(({ id }) => id !== passage.id).length;
  if (count === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="library"
      label={t("actions.otherPassages", { count })}
      onPress={() => router.navigate({ pathname: "/lexicon/lemma", params: { language, lemma } })}
    />
  );
});
