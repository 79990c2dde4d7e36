import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { TranslationCorrectionScreen } from "@/lib/passage/translation-correction-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={TranslationCorrectionScreen} />;
}
