import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { StudyScreen } from "@/lib/study/study-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={StudyScreen} />;
}
