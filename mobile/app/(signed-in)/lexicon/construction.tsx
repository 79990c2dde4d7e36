import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ConstructionScreen } from "@/lib/library/lexicon/construction-screen";

export default function ConstructionRoute(): ReactNode {
  const { type } = useLocalSearchParams();
  return <ConstructionScreen type={String(type)} />;
}
