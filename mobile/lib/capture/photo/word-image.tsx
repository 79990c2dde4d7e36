import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Image } from "react-native-svg";
import { LIGHT_PALETTE } from "@/lib/theme/palettes";
import { RADIUS } from "@/lib/theme/theme";
import type { DoubtfulWord } from "./doubtful-words";
import { usePageImageUri } from "./use-page-images";

/** Around the word's box, as a fraction of its height: accents often lie outside the box. */
const MARGIN_RATIO = 0.15;

function RegionImage({
  page,
  word: { box },
  height,
}: DoubtfulWord["regions"][number] & { height: number }): ReactNode {
  const uri = usePageImageUri(page.fileName);
  const margin = box.height * MARGIN_RATIO;
  const cropWidth = box.width + 2 * margin;
  const cropHeight = box.height + 2 * margin;
  const aspectRatio = cropWidth / cropHeight;
  return (
    <View style={{ width: height * aspectRatio, aspectRatio, flexShrink: 1 }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${box.left - margin} ${box.top - margin} ${cropWidth} ${cropHeight}`}
      >
        {uri ? <Image href={{ uri }} width={page.width} height={page.height} /> : null}
      </Svg>
    </View>
  );
}

/** The part of the photo in which `word` is printed. */
export function WordImage({ word, height }: { word: DoubtfulWord; height: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.paper, { height }]}>
      {word.regions.map((region, index) => (
        <RegionImage key={index} {...region} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.small,
    backgroundColor: LIGHT_PALETTE.surface,
  },
});
