import type { Box } from "@chiosa/contract";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type ImageStyle } from "react-native";
import { LIGHT_PALETTE } from "@/lib/theme/palettes";
import { RADIUS } from "@/lib/theme/theme";
import type { CapturedPage } from "./captured-page";
import { usePageImageUri } from "./use-page-images";

type Props = { page: CapturedPage; maxHeight: number; onLinePress?: (lineIndex: number) => void };

/** Around the lines, as a fraction of the page's width. */
const MARGIN_RATIO = 0.03;

/** The part of the photo that has text. Showing only this makes the lines easier to tap. */
function getTextArea({ lines, width }: CapturedPage): Box {
  const margin = width * MARGIN_RATIO;
  const left = Math.min(...lines.map(({ box }) => box.left)) - margin;
  const top = Math.min(...lines.map(({ box }) => box.top)) - margin;
  const right = Math.max(...lines.map(({ box }) => box.left + box.width)) + margin;
  const bottom = Math.max(...lines.map(({ box }) => box.top + box.height)) + margin;
  return { left, top, width: right - left, height: bottom - top };
}

function getRelativePosition(box: Box, area: Box): ImageStyle {
  return {
    position: "absolute",
    left: `${(100 * (box.left - area.left)) / area.width}%`,
    top: `${(100 * (box.top - area.top)) / area.height}%`,
    width: `${(100 * box.width) / area.width}%`,
    height: `${(100 * box.height) / area.height}%`,
  };
}

/** The photo with its taken lines highlighted. Screen readers use the list of lines instead. */
export function PageImage({ page, maxHeight, onLinePress }: Props): ReactNode {
  const uri = usePageImageUri(page.fileName);
  const area = getTextArea(page);
  const imageBox = { left: 0, top: 0, width: page.width, height: page.height };
  const aspectRatio = area.width / area.height;
  const pointerEvents = onLinePress ? "auto" : "none";
  return (
    <View
      aria-hidden
      style={[styles.page, { aspectRatio, maxWidth: maxHeight * aspectRatio, pointerEvents }]}
    >
      <Image source={uri} alt="" cachePolicy="memory" style={getRelativePosition(imageBox, area)} />
      {page.lines.map((line, index) => (
        <Pressable
          key={index}
          tabIndex={-1}
          onPress={() => onLinePress?.(index)}
          style={[
            styles.line,
            line.isTaken ? styles.takenLine : styles.omittedLine,
            getRelativePosition(line.box, area),
          ]}
        />
      ))}
    </View>
  );
}

// The photo shows light paper in both themes.
const styles = StyleSheet.create({
  page: {
    width: "100%",
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: RADIUS.small,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: LIGHT_PALETTE.hairline,
    backgroundColor: LIGHT_PALETTE.surface,
  },
  line: { borderRadius: 2 },
  takenLine: { backgroundColor: LIGHT_PALETTE.accent, opacity: 0.2 },
  omittedLine: {
    borderWidth: StyleSheet.hairlineWidth,
    borderStyle: "dashed",
    borderColor: LIGHT_PALETTE.outline,
  },
});
