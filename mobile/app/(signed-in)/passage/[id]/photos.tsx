import type { ReactNode } from "react";
import { PassageRoute } from "@/lib/passage/passage-route";
import { PhotosScreen } from "@/lib/passage/photos-screen";

export default function Route(): ReactNode {
  return <PassageRoute screen={PhotosScreen} />;
}
