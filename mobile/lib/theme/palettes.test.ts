import { describe, expect, test } from "vitest";
import { DARK_PALETTE, LIGHT_PALETTE } from "./palettes";

const WCAG_AA_CONTRAST = 4.5;
const WCAG_NON_TEXT_CONTRAST = 3;

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(first: string, second: string) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("the %s palette", (_name, palette) => {
  const fills = [palette.accent, palette.success, palette.warning, palette.danger];
  const textColors = [palette.text, palette.textMuted, ...fills];

  test.each([
    "page",
    "surface",
    "surfaceMuted",
    "accentSoft",
    "successSoft",
    "warningSoft",
    "dangerSoft",
  ] as const)("every text colour is readable on %s", (background) => {
    expect(
      textColors.filter((color) => computeContrast(color, palette[background]) < WCAG_AA_CONTRAST),
    ).toEqual([]);
  });

  test("every category colour stands out on a surface", () => {
    expect(
      Object.values(palette.categories).filter(
        (color) => computeContrast(color, palette.surface) < WCAG_NON_TEXT_CONTRAST,
      ),
    ).toEqual([]);
  });

  test("onAccent is readable on every fill", () => {
    expect(
      fills.filter((fill) => computeContrast(palette.onAccent, fill) < WCAG_AA_CONTRAST),
    ).toEqual([]);
  });
});
