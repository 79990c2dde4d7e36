import type { TextStyle } from "react-native";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";

export type ColorScheme = "light" | "dark";
export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 4, surface: 8, sheet: 16, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = { narrow: 440, regular: 720, wide: 1080 } as const;

/** Android picks a custom font's weight by family name, so never add `fontWeight` to these. */
export const ANCIENT_FONTS = {
  regular: "Literata_400Regular",
  bold: "Literata_600SemiBold",
} as const;

const TEXT_VARIANTS = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: "700" },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontWeight: "600" },
  translation: { fontSize: 17, lineHeight: 26 },
  caption: { fontSize: 14, lineHeight: 19 },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  partOfSpeech: { fontSize: 15, lineHeight: 21, fontStyle: "italic" },
  ancientTitle: { fontSize: 26, lineHeight: 36, fontFamily: ANCIENT_FONTS.bold },
  ancient: { fontSize: 20, lineHeight: 32, fontFamily: ANCIENT_FONTS.regular },
  ancientWord: { fontSize: 20, lineHeight: 28, fontFamily: ANCIENT_FONTS.regular },
  ancientStrong: { fontSize: 17, lineHeight: 26, fontFamily: ANCIENT_FONTS.bold },
  ancientSmall: { fontSize: 16, lineHeight: 24, fontFamily: ANCIENT_FONTS.regular },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

type SizedTextStyle = TextStyle & { fontSize: number; lineHeight: number };

export type Theme = {
  colorScheme: ColorScheme;
  colors: Palette;
  tones: Record<Tone, { foreground: string; background: string }>;
  /** Scaled by the student's text size setting. The system's font scale applies on top. */
  text: Record<TextVariant, SizedTextStyle>;
  textScale: number;
};

/** A title gains as many points as body text, as in iOS and Android, so that its words fit a line. */
function scaleTextStyle(style: SizedTextStyle, textScale: number): SizedTextStyle {
  const isTitle = style.fontSize >= TEXT_VARIANTS.title.fontSize;
  const increase = (isTitle ? TEXT_VARIANTS.body : style).fontSize * (textScale - 1);
  const scale = 1 + increase / style.fontSize;
  return {
    ...style,
    fontSize: Math.round(style.fontSize * scale),
    lineHeight: Math.round(style.lineHeight * scale),
  };
}

export function createTheme(colorScheme: ColorScheme, textScale: number): Theme {
  const colors = colorScheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
  const scaledVariants = Object.entries(TEXT_VARIANTS).map(([variant, style]) => [
    variant,
    scaleTextStyle(style, textScale),
  ]);
  return {
    colorScheme,
    colors,
    tones: {
      neutral: { foreground: colors.textMuted, background: colors.surfaceMuted },
      accent: { foreground: colors.accent, background: colors.accentSoft },
      success: { foreground: colors.success, background: colors.successSoft },
      warning: { foreground: colors.warning, background: colors.warningSoft },
      danger: { foreground: colors.danger, background: colors.dangerSoft },
    },
    text: Object.fromEntries(scaledVariants) as Theme["text"],
    textScale,
  };
}
