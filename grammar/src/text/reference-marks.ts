import { LETTERS, SUPERSCRIPT_DIGITS } from "./characters";

/** 12, 1.2.3, or a page with its section letter: 327a. */
const SECTION_NUMBER = String.raw`\d{1,4}(?:[.,]\d{1,2}){0,2}[a-e]?`;

const FOOTNOTE_MARK = new RegExp(
  String.raw`[${SUPERSCRIPT_DIGITS}⁽⁾*]+|(?<=[${LETTERS}][,;:.!?»”]?)\d{1,2}(?![\d${LETTERS}])`,
  "g",
);
const BRACKETED_NUMBER = new RegExp(
  String.raw` ?(?:\(${SECTION_NUMBER}\)|\[(?:${SECTION_NUMBER}|[IVXLC]{1,8}(?=\]\s))\]|§ ?${SECTION_NUMBER}\.?)([${LETTERS}])?`,
  "g",
);
/** Only between sentences: inside one, a number may be a date. */
const SENTENCE_NUMBER = new RegExp(
  String.raw`(^|[.;!?·»”]\s{1,2})${SECTION_NUMBER}(?:[.)] ?| |(?=[A-ZΑ-Ω]))(?!\d)`,
  "g",
);
const EXERCISE_NUMBER = /^\d{1,2}[.)] /gm;
/** Editions number every fifth line, in either margin. */
const LINE_NUMBER = /^\d{0,3}[05] | \d{0,3}[05]$/gm;

/** Removes footnote marks and section, exercise and line numbers from single-spaced `text`. */
export function removeReferenceMarks(text: string): string {
  return text
    .replace(BRACKETED_NUMBER, (_, nextLetter?: string) => (nextLetter ? ` ${nextLetter}` : ""))
    .replace(FOOTNOTE_MARK, "")
    .replace(SENTENCE_NUMBER, "$1")
    .replace(EXERCISE_NUMBER, "\n")
    .replace(LINE_NUMBER, "")
    .replace(/^[-– ]*\d+[-– ]*(\n|$)/gm, "")
    .replace(/ {2,}/g, " ");
}
