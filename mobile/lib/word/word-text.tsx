import type { ReactNode } from "react";
import { StyleSheet, Text, type TextStyle } from "react-native";
import { Icon } from "@/lib/components/icon";
import { useTheme } from "@/lib/contexts/theme-context";
import type { Palette } from "@/lib/theme/palettes";
import { RADIUS } from "@/lib/theme/theme";
import type { Highlight } from "./selection";

export const WORD_MARKS = ["doubtful", "corrected"] as const;
export type WordMark = (typeof WORD_MARKS)[number];

/** The border and padding on each side of a word. Two of them make the space between words. */
export const WORD_INSET = 3;

type Props = {
  text: string;
  highlight?: Highlight;
  mark?: WordMark;
  variant?: "ancientWord" | "ancientSmall";
};

function getColorStyle(colors: Palette, highlight?: Highlight, mark?: WordMark): TextStyle {
  if (highlight === "selected") return { color: colors.onAccent, backgroundColor: colors.accent };
  if (highlight === "head") return { color: colors.accent, borderColor: colors.accent };
  if (highlight === "related") return { color: colors.text, backgroundColor: colors.accentSoft };
  if (mark === "doubtful") return { color: colors.warning, backgroundColor: colors.warningSoft };
  return { color: colors.text };
}

/** A word with its highlight and mark, drawn alike in the text, the sheet and the legend. */
export function WordText({ text, highlight, mark, variant = "ancientWord" }: Props): ReactNode {
  const theme = useTheme();
  const colorStyle = getColorStyle(theme.colors, highlight, mark);
  // A border in the color of the surface separates the backgrounds of adjacent words.
  const borderColor = colorStyle.backgroundColor ? theme.colors.surface : "transparent";
  return (
    <Text style={[styles.word, theme.text[variant], { borderColor }, colorStyle]}>
      {text}
      {mark && <Icon name={mark} size={14} color={colorStyle.color?.toString()} />}
    </Text>
  );
}

const styles = StyleSheet.create({
  word: {
    flexShrink: 1,
    textAlign: "center",
    paddingHorizontal: WORD_INSET - 1,
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
});
