import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { WordCorrectionScreen } from "@/lib/word/correction/word-correction-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={WordCorrectionScreen} />;
}
