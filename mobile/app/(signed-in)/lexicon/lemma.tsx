import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LemmaScreen } from "@/lib/library/lexicon/lemma-screen";

export default function LemmaRoute(): ReactNode {
  const { language, lemma } = useLocalSearchParams();
  return <LemmaScreen language={language === "grc" ? "grc" : "la"} lemma={String(lemma)} />;
}
