import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { InflectionScreen } from "@/lib/word/inflection/inflection-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={InflectionScreen} />;
}
