import type { ReactNode } from "react";
import { EditSourceScreen } from "@/lib/capture/edit-source-screen";
import { PassageRoute } from "@/lib/passage/passage-route";

export default function Route(): ReactNode {
  return <PassageRoute screen={EditSourceScreen} />;
}
