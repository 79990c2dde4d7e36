import { COMBINING_MARKS, HYPHENS, LETTERS, startsWithCapital } from "./characters";

const LINE_END_HYPHEN = new RegExp(`[${LETTERS}${COMBINING_MARKS}][${HYPHENS}]$`);
const MIN_VERSE_COUNT = 3;
const MAX_VERSE_LENGTH = 62;
/** Characters by which lines of equal printed width differ in a proportional font. */
const WIDTH_TOLERANCE = 2;

/** Prose wraps only where the next word does not fit; a poet breaks lines anywhere. */
function isVerse(lines: string[]): boolean {
  const maxLength = lines.reduce((length, line) => Math.max(length, line.length), 0);
  if (lines.length < MIN_VERSE_COUNT || maxLength > MAX_VERSE_LENGTH) return false;
  if (lines.some((line) => LINE_END_HYPHEN.test(line))) return false;

  const deliberateBreaks = lines.slice(1).filter((line, previousIndex) => {
    const previousLine = lines[previousIndex] ?? "";
    const firstWord = line.split(" ")[0] ?? "";
    const wouldFit = `${previousLine} ${firstWord}`.length + WIDTH_TOLERANCE <= maxLength;
    return wouldFit || startsWithCapital(line) || /[.,;:·!?]$/.test(previousLine);
  });
  return deliberateBreaks.length > (lines.length - 1) / 2;
}

/** Joins printed lines into running text and rejoins hyphenated words. Verse keeps its lines. */
export function joinLines(lines: string[]): string {
  const textLines = lines.map((line) => line.trim()).filter((line) => line !== "");
  if (isVerse(textLines)) return textLines.join("\n");
  return textLines
    .map((line, index) => {
      if (index === textLines.length - 1) return line;
      return LINE_END_HYPHEN.test(line) ? line.slice(0, -1) : `${line} `;
    })
    .join("");
}
