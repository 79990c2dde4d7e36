import { getCenterX, type Bounds } from "../image/bounds";
import type { Component } from "../image/components";
import { isLetter, type LineImage } from "../recognition/line-image";
import type { PlacedWord } from "../recognition/line-recognition";

/** The pixels of one word, against which the model's reading is checked. */
export type WordInk = Pick<LineImage, "image" | "baseline" | "xHeight"> & {
  letters: Component[];
  /** The accents and breathings above the letters. */
  diacritics: Component[];
  leadingMarks: Component[];
  /** The small marks between the last letter and the next word. */
  trailingMarks: Component[];
  /** Whether a tall raised mark after the word was erased before recognition. */
  hadRaisedMark: boolean;
};

export function getWordInk(
  line: LineImage,
  word: PlacedWord,
  nextWord: PlacedWord | undefined,
  erasedMarks: Bounds[],
): WordInk {
  const { image, baseline, xHeight } = line;
  const isInWord = (bounds: Bounds): boolean =>
    getCenterX(bounds) >= word.left && getCenterX(bounds) < (nextWord?.left ?? Infinity);
  const components = line.components.filter(isInWord);
  const letters = components.filter((component) => isLetter(component, line));
  const marks = components.filter((component) => !isLetter(component, line));
  const lettersEnd = Math.max(word.left, ...letters.map(({ right }) => right));
  const nextLetter = line.components.find(
    (other) => getCenterX(other) > lettersEnd && isLetter(other, line),
  );
  const spaceEnd = nextLetter?.left ?? Infinity;
  // Kerning tucks a period or comma under an overhanging letter, such as r. A raised mark near the
  // next word is that word's breathing or quotation mark.
  const isTrailing = (mark: Bounds): boolean =>
    mark.top > baseline - xHeight / 2
      ? mark.right >= lettersEnd && mark.right <= spaceEnd
      : getCenterX(mark) > lettersEnd && getCenterX(mark) < (lettersEnd + spaceEnd) / 2;

  return {
    image,
    baseline,
    xHeight,
    letters,
    diacritics: marks.filter(
      (mark) => getCenterX(mark) <= lettersEnd && mark.bottom < baseline - 0.8 * xHeight,
    ),
    leadingMarks: marks.filter(
      (mark) => getCenterX(mark) < (letters[0]?.left ?? 0) && mark.top < baseline - xHeight / 2,
    ),
    trailingMarks: line.components.filter((mark) => isTrailing(mark) && mark.top < baseline),
    hadRaisedMark: erasedMarks.some(isInWord),
  };
}
