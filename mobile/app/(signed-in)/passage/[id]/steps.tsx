import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { StepsScreen } from "@/lib/passage/steps/steps-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={StepsScreen} />;
}
