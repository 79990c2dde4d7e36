export type Palette = {
  page: string;
  surface: string;
  /** A recessed area on a surface or on the page: table headers, tracks, neutral badges. */
  surfaceMuted: string;
  text: string;
  textMuted: string;
  hairline: string;
  /** The border of a text field. */
  outline: string;
  accent: string;
  /** Text on `accent`, `success`, `warning` and `danger`. */
  onAccent: string;
  accentSoft: string;
  success: string;
  successSoft: string;
  warning: string;
  warningSoft: string;
  danger: string;
  dangerSoft: string;
  scrim: string;
  /** The underlines of constructions. Never used for text. */
  categories: Record<"blue" | "teal" | "orange" | "violet" | "green" | "brown", string>;
};

export const LIGHT_PALETTE: Palette = {
  page: "#EFEFF3",
  surface: "#FFFFFF",
  surfaceMuted: "#E4E3EA",
  text: "#1C1A21",
  textMuted: "#5E5A68",
  hairline: "#DAD9E1",
  outline: "#8A8694",
  accent: "#86266B",
  onAccent: "#FFFFFF",
  accentSoft: "#F6E4F0",
  success: "#1B6B3A",
  successSoft: "#DEF3E4",
  warning: "#825200",
  warningSoft: "#FCEFD2",
  danger: "#B3261E",
  dangerSoft: "#FCE6E3",
  scrim: "rgba(20, 16, 24, 0.5)",
  categories: {
    blue: "#1F78E6",
    teal: "#00949B",
    orange: "#E2620A",
    violet: "#A445DE",
    green: "#47961B",
    brown: "#6F5A45",
  },
};

export const DARK_PALETTE: Palette = {
  page: "#131216",
  surface: "#201E25",
  surfaceMuted: "#2E2B35",
  text: "#F2F0F5",
  textMuted: "#B0ABBA",
  hairline: "#38353F",
  outline: "#7C7787",
  accent: "#EBA0D4",
  onAccent: "#2B0A22",
  accentSoft: "#42223A",
  success: "#7FD69B",
  successSoft: "#173524",
  warning: "#F2C466",
  warningSoft: "#3B2E10",
  danger: "#FFA59C",
  dangerSoft: "#461D1A",
  scrim: "rgba(0, 0, 0, 0.65)",
  categories: {
    blue: "#8AB8FF",
    teal: "#5ED3D1",
    orange: "#FFAB70",
    violet: "#BCA8FF",
    green: "#A8D672",
    brown: "#D9BA98",
  },
};

/** The mascot keeps its colours in both themes and on the app icon. */
export const OWL_COLORS = {
  body: "#9A3480",
  wing: "#6E1C58",
  face: "#FBEFF7",
  breast: "#F0C9E4",
  iris: "#F6BE3C",
  pupil: "#2B0A22",
  beak: "#E08A1E",
  paper: "#FFFFFF",
  paperLine: "#CDBFCB",
};
