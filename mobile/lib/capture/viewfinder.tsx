import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { useTheme } from "@/lib/contexts/theme-context";
import { ANCIENT_FONTS } from "@/lib/theme/theme";

const PRINTED_LINES = [
  "Gallia est omnis divisa in",
  "partes tres, quarum unam",
  "incolunt Belgae.",
];
const CORNER_PATH =
  "M8 36V18Q8 8 18 8H36M224 8H242Q252 8 252 18V36M252 144V162Q252 172 242 172H224M36 172H18Q8 172 8 162V144";

/** A drawing of a textbook page in a camera's frame. It takes the height that is left over. */
export function Viewfinder(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 260 180" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <G transform="rotate(-3 130 90)">
          <Rect
            x={28}
            y={25}
            width={204}
            height={130}
            rx={6}
            fill={colors.surface}
            stroke={colors.hairline}
          />
          <Rect x={44} y={41} width={84} height={7} rx={3.5} fill={colors.hairline} />
          <Rect x={38} y={58} width={184} height={68} rx={4} fill={colors.accentSoft} />
          {PRINTED_LINES.map((line, index) => (
            <Text
              key={line}
              x={45}
              y={77 + index * 20}
              fontSize={13.5}
              fontFamily={ANCIENT_FONTS.regular}
              fill={colors.text}
            >
              {line}
            </Text>
          ))}
          <Rect x={176} y={136} width={40} height={6} rx={3} fill={colors.hairline} />
        </G>
        <Path
          d={CORNER_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 96, maxHeight: 220 },
});
