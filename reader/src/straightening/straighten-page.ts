import { getCenterX, getEnclosingBounds, getHeight, getWidth, type Bounds } from "../image/bounds";
import type { Component } from "../image/components";
import { createWhiteImage, samplePixel, type GrayImage } from "../image/gray-image";
import { chainGlyphs, findGlyphs } from "../layout/glyph-chains";
import { getMedian } from "../statistics";
import { findTextAngle } from "./text-angle";
import { fitWarpField, type WarpField } from "./warp-field";

const MIN_CHAIN_LENGTH = 4;
// In glyph heights.
const MAX_CHAIN_GAP = 2;
/** Leaves room for a last line that is too short to form a chain. */
const MARGIN = 4.5;
/** The field is evaluated once in this many pixels of a row, and interpolated in between. */
const FIELD_STEP = 32;

/**
 * Rotates and unbends `photo` so that its text lines are horizontal, and crops it to them.
 * The result can be upside down. Returns null when the photo holds nothing like a text line.
 */
export function straightenPage(photo: GrayImage): GrayImage | null {
  const glyphs = findGlyphs(photo);
  const angle = findTextAngle(glyphs);
  const rotatedGlyphs = glyphs.map((glyph) => getRotatedBounds(glyph, angle));
  const chains = chainGlyphs(rotatedGlyphs, MAX_CHAIN_GAP).filter(
    (chain) => chain.length >= MIN_CHAIN_LENGTH,
  );
  if (chains.length === 0) return null;

  const glyphHeight = getMedian(chains.flat().map(getHeight));
  const field = fitWarpField(chains, glyphHeight);
  const margin = MARGIN * glyphHeight;
  const bounds = getEnclosingBounds(
    chains.flat().map((glyph) => {
      const shift = field(getCenterX(glyph), glyph.bottom);
      return {
        left: Math.round(glyph.left - margin),
        top: Math.round(glyph.top - shift - margin),
        right: Math.round(glyph.right + margin),
        bottom: Math.round(glyph.bottom - shift + margin),
      };
    }),
  );
  return resampleImage(photo, angle, field, bounds);
}

/** The bounds of `component` in a frame whose x axis runs at `angle`. */
function getRotatedBounds(component: Component, angle: number): Bounds {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return getEnclosingBounds(
    component.runs.map(({ left, right, top }) => ({
      left: top * sine + Math.min(left * cosine, (right - 1) * cosine),
      right: top * sine + Math.max(left * cosine, (right - 1) * cosine) + 1,
      top: top * cosine - Math.max(left * sine, (right - 1) * sine),
      bottom: top * cosine - Math.min(left * sine, (right - 1) * sine) + 1,
    })),
  );
}

/** Undoes the rotation and the warp in one pass, since each resampling blurs the letters. */
function resampleImage(
  photo: GrayImage,
  angle: number,
  field: WarpField,
  bounds: Bounds,
): GrayImage {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const output = createWhiteImage(getWidth(bounds), getHeight(bounds));
  // The field is defined on warped positions, so it is inverted by fixed-point iteration.
  const getWarpedY = (x: number, y: number): number => y + field(x, y + field(x, y));

  for (let row = 0; row < output.height; row++) {
    let y = getWarpedY(bounds.left, bounds.top + row);
    let slope = 0;
    for (let column = 0; column < output.width; column++, y += slope) {
      const x = bounds.left + column;
      if (column % FIELD_STEP === 0)
        slope = (getWarpedY(x + FIELD_STEP, bounds.top + row) - y) / FIELD_STEP;
      output.pixels[row * output.width + column] = samplePixel(
        photo,
        x * cosine - y * sine,
        x * sine + y * cosine,
      );
    }
  }
  return output;
}
