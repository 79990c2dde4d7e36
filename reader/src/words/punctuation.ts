// Both models see periods in wide spaces. The Greek one also takes commas for periods, and lacks
// the raised dot. A mark's shape and height tell these apart better than they do.
import type { Language } from "@chiosa/grammar";
import { classifyMark, hasTouchingStop, type MarkShape } from "./mark-shapes";
import type { WordInk } from "./word-ink";

/** Greek words end in a vowel, ν, ρ or ς, apart from οὐκ, οὐχ and ἐκ. Nor are παρ and δι words. */
const ELIDED_GREEK_WORD =
  /(?<!^\P{L}*(?:[οΟ]ὐ|[ἐἘ]))[κχ]$|[βγδζθλμπστφ]$|^\P{L}*(?:[πΠ]αρ|[δΔ]ι)$/u;
const STOP = /\.{3}|[.,:;!?]/g;
const QUOTE = /["'”’]/;

/** Replaces the punctuation around `text` with what the word's ink shows. */
export function correctPunctuation(
  text: string,
  nextText: string,
  ink: WordInk,
  model: Language,
): string {
  const [, word, punctuation = ""] =
    /^(.*\p{L})(\P{L}*)$/u.exec(correctOpeningQuote(text, ink)) ?? [];
  if (word === undefined || ink.letters.length === 0) return text;

  const continuesSentence = /^\p{Ll}/u.test(nextText);
  const shapes = ink.trailingMarks.map((mark) =>
    resolveStop(classifyMark(mark, ink), model, continuesSentence),
  );
  if (model === "grc" && isElided(word, punctuation, shapes, ink)) {
    return `${word}’${readPunctuation(punctuation, shapes.filter(isStop), ink, model)}`;
  }
  // A short hyphen looks like a raised dot, which can only follow a whole, accented word.
  const isAccented = /\u0301|\u0342/.test(word.normalize("NFD"));
  const isRaisedDot = model === "grc" && isAccented && shapes.includes("raised_dot");
  if (punctuation.startsWith("-") && !isRaisedDot) return `${word}-`;
  return word + readPunctuation(punctuation, shapes, ink, model);
}

/** The Latin model seldom errs here, so the ink overrules it only in the middle of a sentence. */
function resolveStop(shape: MarkShape, model: Language, continuesSentence: boolean): MarkShape {
  const isOpen = shape === "period_or_comma" || (shape === "comma" && model === "la");
  if (!isOpen) return shape;
  return continuesSentence ? "comma" : "period";
}

function isStop(shape: MarkShape): boolean {
  return shape === "period" || shape === "comma";
}

function correctOpeningQuote(text: string, ink: WordInk): string {
  const shapes = ink.leadingMarks.map((mark) => classifyMark(mark, ink));
  // A Greek capital has its breathing and accent in front, where they pass for a quotation mark.
  const capitalDiacritics = /^\P{L}*[Α-Ω](\p{M}*)/u.exec(text.normalize("NFD"))?.[1] ?? "";
  if (shapes.length <= capitalDiacritics.length) return text.replace(/^["'’](?![ΑΕΗΙΟΥΩΡ])/, "");
  return shapes.join() === "apostrophe" ? text.replace(/^"/, "'") : text;
}

function isElided(word: string, punctuation: string, shapes: MarkShape[], ink: WordInk): boolean {
  const isRecognized = punctuation.startsWith("’");
  const isVisible = shapes.includes("apostrophe");
  if (ELIDED_GREEK_WORD.test(word)) return isRecognized || isVisible || ink.hadRaisedMark;
  return /[νρξψ]$/.test(word) && isRecognized && isVisible;
}

function readPunctuation(
  recognized: string,
  shapes: MarkShape[],
  ink: WordInk,
  model: Language,
): string {
  const stop = readStop(recognized.match(STOP)?.at(-1) ?? "", shapes, ink, model);
  const [bracketsBefore = "", ...bracketsAfter] = recognized
    .split(STOP)
    .map((marks) => marks.replace(/[^)\]»—]/g, ""));
  const quote = stop === "·" ? "" : readClosingQuote(recognized, shapes);
  const isQuoteFirst = shapes.lastIndexOf("apostrophe") < shapes.findIndex(isStop);
  return bracketsBefore + (isQuoteFirst ? quote + stop : stop + quote) + bracketsAfter.join("");
}

function readStop(
  recognizedStop: string,
  shapes: MarkShape[],
  ink: WordInk,
  model: Language,
): string {
  const shape = shapes.findLast(isStop);
  if (!shape) {
    if (model === "grc" && (shapes.includes("raised_dot") || recognizedStop === ":")) {
      // A faint footnote number can break into a dot and other pieces.
      return shapes.length <= 1 ? "·" : "";
    }
    return hasTouchingStop(ink) ? recognizedStop : "";
  }
  return shape === "comma"
    ? recognizedStop.replace(/^[.!]$/, ",").replace(":", ";")
    : recognizedStop;
}

function readClosingQuote(recognized: string, shapes: MarkShape[]): string {
  const strokeCount = shapes.filter((shape) => shape === "apostrophe").length;
  if (strokeCount > 0) return strokeCount === 1 ? "'" : '"';
  return shapes.every(isStop) ? "" : (QUOTE.exec(recognized)?.[0] ?? "");
}
