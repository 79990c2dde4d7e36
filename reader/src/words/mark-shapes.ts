// Classifies the ink after a word. Lengths are in x-heights and areas in square x-heights.
import { getCenterY, getHeight, getWidth } from "../image/bounds";
import type { Component } from "../image/components";
import { cropImage, WHITE } from "../image/gray-image";
import { FAINT_INK_THRESHOLD } from "../recognition/line-image";
import { getSum } from "../statistics";
import type { WordInk } from "./word-ink";

const MIN_STOP_AREA = 0.02;
const MIN_RAISED_MARK_AREA = 0.038;
const MAX_APOSTROPHE_HEIGHT = 0.75;
const MAX_DOT_HEIGHT = 0.46;
const MAX_DOT_ELONGATION = 2;
const MAX_PERIOD_SCORE = 1.9;
const MIN_COMMA_SCORE = 2.5;
/** A row this much darker than paper counts as a whole pixel of faint ink. */
const HALO_CONTRAST = 60;
const STOP_WIDTH = 0.22;

export type MarkShape =
  | "period"
  | "comma"
  /** Between the two: the next word decides. */
  | "period_or_comma"
  | "raised_dot"
  | "apostrophe"
  | "hyphen"
  /** A speck, or part of a broken letter. */
  | "fragment";

export function classifyMark(mark: Component, ink: WordInk): MarkShape {
  const { baseline, xHeight } = ink;
  const height = getHeight(mark) / xHeight;
  const width = getWidth(mark) / xHeight;
  const area = mark.area / xHeight ** 2;
  // About 1.3 for a disc, and 2 or more for a mark with a tail.
  const elongation = height ** 2 / area;
  if (area < MIN_STOP_AREA) return "fragment";

  if (getCenterY(mark) > baseline - 0.3 * xHeight && mark.top > baseline - 0.6 * xHeight) {
    const faintTail = measureHalo(mark, ink, "below") - measureHalo(mark, ink, "above");
    const score = elongation + (5 * (mark.bottom + faintTail - baseline)) / xHeight;
    if (score > MIN_COMMA_SCORE) return "comma";
    return score < MAX_PERIOD_SCORE ? "period" : "period_or_comma";
  }
  if (height < 0.8 * width && width > 0.35) return "hyphen";
  if (area < MIN_RAISED_MARK_AREA || height > MAX_APOSTROPHE_HEIGHT) return "fragment";
  return elongation < MAX_DOT_ELONGATION && height < MAX_DOT_HEIGHT ? "raised_dot" : "apostrophe";
}

/** The depth of the faint ink next to `mark`, in pixels. Blur fades a comma's tail into it. */
function measureHalo(mark: Component, { image }: WordInk, side: "above" | "below"): number {
  let depth = 0;
  for (let distance = 0; distance < getHeight(mark); distance++) {
    const top = side === "below" ? mark.bottom + distance : mark.top - distance - 1;
    const row = cropImage(image, { left: mark.left, right: mark.right, top, bottom: top + 1 });
    const darkest = Math.min(...row.pixels);
    depth += Math.min(1, (WHITE - darkest) / HALO_CONTRAST);
    if (darkest >= FAINT_INK_THRESHOLD) break;
  }
  return depth;
}

/** Whether the last letter ends in a blob on the baseline: a period or comma that touches it. */
export function hasTouchingStop({ letters, baseline, xHeight }: WordInk): boolean {
  const left = Math.max(...letters.map(({ right }) => right)) - STOP_WIDTH * xHeight;
  const runs = letters.flatMap((letter) => letter.runs).filter(({ right }) => right > left);
  const area = getSum(runs.map((run) => run.right - Math.max(run.left, left))) / xHeight ** 2;
  return area >= MIN_RAISED_MARK_AREA && runs.every(({ top }) => top > baseline - 0.4 * xHeight);
}
