import type { ReactNode } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { drawOwl, type OwlMood } from "./owl-drawing";

export function Owl({
  mood = "attentive",
  size = 128,
}: {
  mood?: OwlMood;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden style={{ alignSelf: "center" }}>
      <SvgXml xml={drawOwl(mood)} width={size} height={size} />
    </View>
  );
}
