import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { PassageScreen } from "@/lib/passage/passage-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={PassageScreen} />;
}
