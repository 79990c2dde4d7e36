import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { TutorScreen } from "@/lib/tutor/tutor-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={TutorScreen} />;
}
