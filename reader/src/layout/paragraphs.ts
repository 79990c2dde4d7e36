import {
  countWordsByLanguage,
  findCreditedAuthor,
  guessLanguage,
  isItalianLine,
} from "@chiosa/grammar";
import {
  getCenterX,
  getEnclosingBounds,
  getHeight,
  getHorizontalGap,
  getWidth,
  type Bounds,
} from "../image/bounds";
import { getMedian } from "../statistics";

/** In x-heights. */
const MAX_LINE_PITCH = 4.4;
const MAX_SIZE_RATIO = 1.16;
const SENTENCE_END = /[.!?:][»”’"')]*$/;

/** `top` and `bottom` enclose the short letters. `text` still holds its numbers. */
export type PrintedLine = Bounds & { text: string; letterSize: number; isLegible: boolean };

/** Consecutive lines in one type, with no sentence ending where one of them ends. */
export type Paragraph = Bounds & {
  lines: PrintedLine[];
  text: string;
  letterSize: number;
  /** Whether it follows the previous paragraph in the same type and at the usual distance. */
  isContinuation: boolean;
  content: "ancient" | "italian" | "credit" | "undecided";
};

/** `lines` are in reading order. */
export function groupParagraphs(lines: PrintedLine[]): Paragraph[] {
  const groups: { lines: PrintedLine[]; isContinuation: boolean }[] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const isContinuation = previous !== undefined && continuesLayout(previous, line);
    if (isContinuation && !canChangeLanguage(previous, line)) groups.at(-1)?.lines.push(line);
    else groups.push({ lines: [line], isContinuation });
  });

  return groups.map((group) => {
    const text = group.lines.map((line) => line.text).join(" ");
    const letterSize = getMedian(group.lines.map((line) => line.letterSize));
    return {
      ...group,
      ...getEnclosingBounds(group.lines),
      text,
      letterSize,
      content: classifyContent(text),
    };
  });
}

export function hasSimilarSize(a: number, b: number): boolean {
  return Math.max(a / b, b / a) <= MAX_SIZE_RATIO;
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

function continuesLayout(previous: PrintedLine, line: PrintedLine): boolean {
  const pitch = line.bottom - previous.bottom;
  const isNextRow = pitch > 0 && pitch <= MAX_LINE_PITCH * getHeight(previous);
  const isBelow = getHorizontalGap(previous, line) < 0 && line.left < getCenterX(previous);
  // A word or two give no reliable size, so there the unfinished sentence decides.
  const completesSentence = !endsSentence(previous.text) && /^\p{Ll}/u.test(line.text);
  return (
    isNextRow &&
    isBelow &&
    guessLanguage(previous.text) === guessLanguage(line.text) &&
    (completesSentence || hasSimilarSize(previous.letterSize, line.letterSize))
  );
}

function canChangeLanguage(previous: PrintedLine, line: PrintedLine): boolean {
  if (/^\p{Ll}/u.test(line.text))
    return endsSentence(previous.text) && isItalianLine(previous.text);
  return (
    endsSentence(previous.text) ||
    isItalianLine(previous.text) ||
    getWidth(previous) < 0.6 * getWidth(line)
  );
}

function classifyContent(text: string): Paragraph["content"] {
  if (findAuthor(text) !== undefined) return "credit";
  if (isItalianLine(text)) return "italian";
  return countWordsByLanguage(text).ancient > 0 ? "ancient" : "undecided";
}

/** Also accepts an unknown or misread name, when it stands alone in parentheses. */
export function findAuthor(text: string): string | undefined {
  return (
    findCreditedAuthor(text) ?? /^\((?:da )?([A-Z]\p{L}+(?: [A-Z]\p{L}+)?)\)$/u.exec(text)?.[1]
  );
}
