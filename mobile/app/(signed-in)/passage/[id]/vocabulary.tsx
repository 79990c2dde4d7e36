import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { VocabularyScreen } from "@/lib/passage/vocabulary/vocabulary-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={VocabularyScreen} />;
}
