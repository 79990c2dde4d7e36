// Checks the letters that the Greek model confuses against their ink.
import { ACUTE, GRAVE, removeDiacritics, ROUGH_BREATHING, SMOOTH_BREATHING } from "@chiosa/grammar";
import {
  getCenterX,
  getEnclosingBounds,
  getHeight,
  getHorizontalGap,
  getWidth,
} from "../image/bounds";
import type { Component } from "../image/components";
import { cropImage } from "../image/gray-image";
import { FAINT_INK_THRESHOLD } from "../recognition/line-image";
import { estimateTextWidth } from "../recognition/word-alignment";
import { findBest, getSum } from "../statistics";
import { ACCENT } from "./greek-spelling";
import type { WordInk } from "./word-ink";

// In x-heights.
const MIN_DESCENDER_DEPTH = 0.22;
const MAX_SHORT_LETTER_HEIGHT = 1.25;
const MAX_BREATHING_WIDTH = 0.5;

/** Many Greek typefaces print κ as ϰ, which the model reads as χ. Only χ has a descender. */
export function correctKappas(text: string, ink: WordInk): string {
  const letters = text.match(/\p{L}/gu) ?? [];
  let letterIndex = -1;
  return text.replace(/\p{L}/gu, (letter) => {
    letterIndex++;
    return letter === "χ" && !hasDescender(letters, letterIndex, ink) ? "κ" : letter;
  });
}

function hasDescender(letters: string[], letterIndex: number, ink: WordInk): boolean {
  const wordBounds = getEnclosingBounds(ink.letters);
  const unit = getWidth(wordBounds) / estimateTextWidth(letters.join(""));
  const left = wordBounds.left + unit * estimateTextWidth(letters.slice(0, letterIndex).join(""));
  const range = { left, right: left + unit };
  const minBottom = ink.baseline + MIN_DESCENDER_DEPTH * ink.xHeight;

  // Where letters touch or break apart, the position is estimated from their usual widths.
  if (ink.letters.length === letters.length)
    return (ink.letters[letterIndex]?.bottom ?? 0) > minBottom;
  const component = findBest(ink.letters, (letter) => -getHorizontalGap(letter, range));
  return (
    component?.runs.some((run) => run.bottom > minBottom && getHorizontalGap(run, range) < 0) ??
    true
  );
}

/** The model's dictionary adds an accent to half a word that looks like a whole one: περιπά-τοὺς. */
export function removeUnseenAccents(
  text: string,
  { image, letters, baseline, xHeight }: WordInk,
): string {
  if (letters.length === 0) return text;
  const bottom = Math.round(baseline - MAX_SHORT_LETTER_HEIGHT * xHeight);
  const accentZone = {
    ...getEnclosingBounds(letters),
    top: bottom - Math.round(xHeight / 3),
    bottom,
  };
  if (cropImage(image, accentZone).pixels.some((value) => value < FAINT_INK_THRESHOLD)) return text;
  return text.normalize("NFD").replace(new RegExp(ACCENT, "g"), "").normalize("NFC");
}

/** The model mistakes ἡ, ἢ and ἣ or ὁ and ὃ for each other, and cannot write ὢν, ὤν or ἓν. */
export function correctDiacritics(text: string, ink: WordInk): string {
  return text.replace(/(?<=^\P{L}*)(?:[ἣἢὃ](?!\p{L}|-)|[ὧὦἕ](?=ν(?!\p{L}|-)))/u, (vowel) => {
    const diacritics = readDiacritics(vowel, ink);
    return diacritics ? (removeDiacritics(vowel) + diacritics).normalize("NFC") : vowel;
  });
}

/** Returns null unless the ink is plainly one breathing, or a breathing beside an accent. */
function readDiacritics(vowel: string, { diacritics, xHeight }: WordInk): string | null {
  const [breathing, accent, ...otherMarks] = diacritics;
  if (!breathing || otherMarks.length > 0 || getWidth(breathing) > MAX_BREATHING_WIDTH * xHeight)
    return null;
  if (!accent) return "ἣἢὃ".includes(vowel) ? ROUGH_BREATHING : null;
  if (getCenterX(accent) < breathing.right) return null;
  // A smooth breathing ends in a tail to the left, as an acute accent does.
  return (
    (turnsLeft(breathing) ? SMOOTH_BREATHING : ROUGH_BREATHING) +
    (turnsLeft(accent) ? ACUTE : GRAVE)
  );
}

/** Whether the bottom of `mark` lies to the left of its middle. */
function turnsLeft(mark: Component): boolean {
  const getMeanX = (startFraction: number, endFraction: number): number => {
    const runs = mark.runs.filter((run) => {
      const fraction = (run.bottom - mark.top) / getHeight(mark);
      return fraction > startFraction && fraction <= endFraction;
    });
    return getSum(runs.map(getCenterX)) / runs.length;
  };
  return getMeanX(0.8, 1) < getMeanX(0.45, 0.8);
}
