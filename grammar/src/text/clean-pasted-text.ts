import { findCreditedAuthor } from "./authors";
import { FLATTENED_HYPHEN, INVISIBLES, LETTERS, hasLetter, startsWithCapital } from "./characters";
import { countWordsByLanguage, isItalianLine } from "./italian";
import { joinLines } from "./join-lines";
import { removeReferenceMarks } from "./reference-marks";
import { guessLanguage } from "./text-problem";

export type CleanedText = {
  text: string;
  /** Empty when the pasted text has none. */
  title: string;
  author: string;
  /** Every line left out of `text`: title, introduction, credit and notes. */
  omittedLines: string[];
};

const MAX_TITLE_LENGTH = 80;
const INVISIBLE = new RegExp(`[${INVISIBLES}]`, "g");
/** Control characters, lone surrogates and the placeholders for lost characters. */
const UNPRINTABLE = /(?!\n)[\p{Cc}\p{Cs}\uFFFC\uFFFD]/gu;
const HYPHEN_INSIDE_WORD = new RegExp(`([${LETTERS}])${FLATTENED_HYPHEN}`, "g");
/** A blank line before a lower-case letter is a page break, not the end of a paragraph. */
const PAGE_BREAK = /(?<=[^.;!?»”\n])\n{2,}(?=[a-zα-ω])/g;
/** "Versione 12", "Es. n. 3 pag. 45" or "Traduci le seguenti frasi": above a passage, but no title. */
const ASSIGNMENT_LINE =
  /^((versione|esercizio|es\.)( |n[.°]|p(ag)?\.|\d\.?)+$|(traduci|analizza) )/i;
const TRAILING_PARENTHESIS = / (\([^()]*\))\.?$/;

function normalizeCharacters(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
    .replace(/\u00AD(?= ?\n)/g, "-")
    .replace(INVISIBLE, "")
    .replace(/[^\S\n]/g, " ")
    .replace(UNPRINTABLE, "")
    .replace(/ {2,}/g, " ")
    .replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize("NFKC"))
    .normalize("NFC");
}

/** A credit in parentheses at the end of a line becomes a line of its own. */
function splitLines(text: string): string[] {
  return text.split("\n").flatMap((untrimmedLine) => {
    const line = untrimmedLine.trim();
    const match = TRAILING_PARENTHESIS.exec(line);
    const credit = match?.[1] ?? "";
    return findCreditedAuthor(credit) ? [line.slice(0, match?.index), credit] : [line];
  });
}

function listAssignmentLines(lines: string[]): string[] {
  const end = lines.findIndex((line) => line !== "" && !ASSIGNMENT_LINE.test(line));
  return lines.slice(0, Math.max(end, 0));
}

/** A title need not have an Italian function word ("Annibale attraversa i monti"). */
function startsWithTitle([firstLine = "", secondLine]: string[]): boolean {
  if (secondLine === undefined || firstLine.length > MAX_TITLE_LENGTH) return false;
  if (!hasLetter(firstLine) || /^[a-z].*\.$|[,;:-]$/.test(firstLine)) return false;
  const isSetApart = secondLine === "" || guessLanguage(secondLine) === "grc";
  if (!isSetApart && !startsWithCapital(secondLine)) return false;
  if (isItalianLine(firstLine)) return true;

  if (countWordsByLanguage(firstLine).ancient > 0 || /[.!?]$/.test(firstLine)) return false;
  return isSetApart || firstLine.includes(" di ");
}

function isPassageLine(line: string): boolean {
  return hasLetter(line) && !isItalianLine(line) && findCreditedAuthor(line) === undefined;
}

/** The index after the last line of the passage, which a credit or Italian notes may follow. */
function findPassageEnd(lines: string[], start: number): number {
  let end = lines.length;
  while (end > start && !isPassageLine(lines[end - 1] ?? "")) end -= 1;
  return end;
}

/** The index of the first line of the passage, after a title and an Italian introduction. */
function findPassageStart(lines: string[], hasTitle: boolean): number {
  return lines.findIndex((line, index) => {
    if (hasTitle && index === 0) return false;
    const previousLine = lines[index - 1] ?? "";
    const endsIntroduction =
      index > (hasTitle ? 1 : 0) &&
      isItalianLine(previousLine) &&
      !/[.:!?]$/.test(previousLine) &&
      countWordsByLanguage(line).ancient === 0;
    return isPassageLine(line) && !endsIntroduction;
  });
}

function cleanLines(lines: string[]): string {
  return removeReferenceMarks(lines.join("\n"))
    .replace(PAGE_BREAK, "\n")
    .replace(HYPHEN_INSIDE_WORD, "$1")
    .split(/\n{2,}/)
    .map((paragraph) => joinLines(paragraph.split("\n")))
    .filter((paragraph) => paragraph !== "")
    .join("\n\n");
}

/**
 * Turns text copied from a PDF or web page into running text, and sets apart the Italian around
 * it. A text with no Latin or Greek is kept whole, so that `findTextProblem` can name the cause.
 */
export function cleanPastedText(pastedText: string): CleanedText {
  const allLines = splitLines(normalizeCharacters(pastedText).trim());
  const assignmentLines = listAssignmentLines(allLines);
  const lines = allLines.slice(assignmentLines.length);
  const hasTitle = startsWithTitle(lines) && findCreditedAuthor(lines[0] ?? "") === undefined;
  const start = findPassageStart(lines, hasTitle);
  const end = findPassageEnd(lines, start);
  const passageLines = start < 0 ? [] : lines.slice(start, end);
  if (passageLines.length === 0 || isItalianLine(passageLines.join(" "))) {
    return { text: cleanLines(allLines), title: "", author: "", omittedLines: [] };
  }

  const omittedLines = [...assignmentLines, ...lines.slice(0, start), ...lines.slice(end)].filter(
    hasLetter,
  );
  return {
    text: cleanLines(passageLines),
    title: hasTitle ? cleanLines(lines.slice(0, 1)).replace(/\.$/, "") : "",
    author: omittedLines.map(findCreditedAuthor).find((name) => name !== undefined) ?? "",
    omittedLines,
  };
}
