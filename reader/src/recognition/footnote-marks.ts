import { getCenterX, getHeight, getHorizontalGap, getWidth } from "../image/bounds";
import type { Component } from "../image/components";
import { isLetter, type LineImage } from "./line-image";

// In x-heights.
/** An apostrophe or a quotation mark is usually shorter. */
const MIN_HEIGHT = 0.72;
const MIN_ELEVATION = 0.35;
const MIN_FOLLOWING_SPACE = 0.3;
/** Wide enough for the second digit of a two-digit mark. */
const MAX_WORD_DISTANCE = 1.2;

/** Finds the raised digits after words, which the models would read as punctuation. */
export function findFootnoteMarks(line: LineImage): Component[] {
  const { components, baseline, xHeight } = line;
  const letters = components.filter((component) => isLetter(component, line));

  return components.filter((mark) => {
    const isRaised =
      mark.bottom < baseline - MIN_ELEVATION * xHeight && mark.top < baseline - 1.15 * xHeight;
    if (!isRaised || getHeight(mark) < MIN_HEIGHT * xHeight) return false;

    // An accent stands above its letter, and the hook of a question mark above its dot.
    const standsAboveInk = components.some(
      (other) =>
        other.bottom > mark.bottom &&
        -getHorizontalGap(other, mark) > 0.6 * Math.min(getWidth(other), getWidth(mark)),
    );
    const previous = letters.findLast((letter) => getCenterX(letter) < mark.left);
    const next = letters.find((letter) => getCenterX(letter) > mark.left);
    if (standsAboveInk || !previous) return false;
    const spaceBefore = mark.left - previous.right;
    const spaceAfter = (next?.left ?? Infinity) - mark.right;
    return (
      spaceBefore < Math.min(spaceAfter, MAX_WORD_DISTANCE * xHeight) &&
      spaceAfter > MIN_FOLLOWING_SPACE * xHeight
    );
  });
}
