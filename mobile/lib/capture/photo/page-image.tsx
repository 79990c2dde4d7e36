import type { Box } from "@chiosa/contract";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { LIGHT_PALETTE } from "@/lib/theme/palettes";
import { RADIUS } from "@/lib/theme/theme";
import type { CapturedPage } from "./captured-page";
import { usePageImageUri } from "./use-page-images";

type Props = { page: CapturedPage; maxHeight: number; onLinePress?: (lineIndex: number) => void };

function getRelativePosition(box: Box, page: CapturedPage): ViewStyle {
  return {
    left: `${(100 * box.left) / page.width}%`,
    top: `${(100 * box.top) / page.height}%`,
    width: `${(100 * box.width) / page.width}%`,
    height: `${(100 * box.height) / page.height}%`,
  };
}

/** The photo with its taken lines highlighted. Screen readers use the list of lines instead. */
export function PageImage({ page, maxHeight, onLinePress }: Props): ReactNode {
  const uri = usePageImageUri(page.fileName);
  const aspectRatio = page.width / page.height;
  const pointerEvents = onLinePress ? "auto" : "none";
  return (
    <View
      aria-hidden
      style={[styles.page, { aspectRatio, maxWidth: maxHeight * aspectRatio, pointerEvents }]}
    >
      <Image source={uri} alt="" style={StyleSheet.absoluteFill} />
      {page.lines.map((line, index) => (
        <Pressable
          key={index}
          tabIndex={-1}
          onPress={() => onLinePress?.(index)}
          style={[
            styles.line,
            line.isTaken ? styles.takenLine : styles.omittedLine,
            getRelativePosition(line.box, page),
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
  line: { position: "absolute", borderRadius: 2 },
  takenLine: { backgroundColor: LIGHT_PALETTE.accent, opacity: 0.24 },
  omittedLine: {
    borderWidth: StyleSheet.hairlineWidth,
    borderStyle: "dashed",
    borderColor: LIGHT_PALETTE.outline,
  },
});
