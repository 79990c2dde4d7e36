import { findCreditedAuthor, type Language } from "@chiosa/grammar";
import { getHeight, getWidth, type Bounds } from "../image/bounds";
import type { GrayImage } from "../image/gray-image";
import { endsSentence, type PrintedLine } from "../layout/paragraphs";
import { getSum } from "../statistics";
import { checkWordsAgainstInk } from "../words/ink-check";
import { findFootnoteMarks } from "./footnote-marks";
import { createLineImage, removeComponents, type LineImage } from "./line-image";
import { joinWords, recognizeRange, type PlacedWord, type Recognition } from "./line-recognition";
import { removeNumbers, rereadAsNumber } from "./numbers";
import type { OcrEngine } from "./ocr-engine";
import { MIN_LEGIBLE_CONFIDENCE, recognizeInBestScript } from "./script-detection";
import { estimateTextWidth } from "./word-alignment";

/** Letter count times confidence. The page's edge or a stain yields no word that reaches it. */
const MIN_WORD_EVIDENCE = 150;
/** In x-heights. A credit without parentheses is set off from the passage by this much. */
const MIN_CREDIT_GAP = 3;

/** `words` have page coordinates, and lack the numbers that `text` still holds. */
export type LineReading = PrintedLine & Recognition;

/** Yields no reading for ink that is not text, and two for a line that ends in the author's name. */
export function readLine(
  engine: OcrEngine,
  page: GrayImage,
  bounds: Bounds,
  expectedModel: Language,
): LineReading[] {
  const lineWithFootnotes = createLineImage(page, bounds);
  const footnoteMarks = findFootnoteMarks(lineWithFootnotes);
  const line = removeComponents(lineWithFootnotes, footnoteMarks);

  const { model, confidence, words: rawWords } = recognizeInBestScript(engine, line, expectedModel);
  if (!rawWords.some(isConvincing)) return [];
  const rereadWords =
    model === "grc" ? rawWords.map((word) => rereadAsNumber(engine, line, word)) : rawWords;
  const words = checkWordsAgainstInk(rereadWords, model, line, footnoteMarks);
  return splitOffCredit(engine, line, { model, confidence, words }).flatMap(
    (recognition) => createReading(recognition, bounds, line.pageLeft) ?? [],
  );
}

function isConvincing({ text, confidence }: PlacedWord): boolean {
  return text.replace(/\P{L}/gu, "").length * confidence >= MIN_WORD_EVIDENCE;
}

function splitOffCredit(
  engine: OcrEngine,
  line: LineImage,
  recognition: Recognition,
): Recognition[] {
  const { words } = recognition;
  const creditIndex = words.findLastIndex(
    ({ text, left }, index) =>
      text.startsWith("(") ||
      left - (words[index - 1]?.right ?? left) > MIN_CREDIT_GAP * line.xHeight,
  );
  const firstCreditWord = words[creditIndex];
  if (!firstCreditWord || !endsSentence(words[creditIndex - 1]?.text ?? "")) return [recognition];

  const credit = recognizeRange(engine, line, "la", {
    left: firstCreditWord.left,
    right: line.image.width,
  });
  const isCredit = findCreditedAuthor(joinWords(credit.words)) !== undefined;
  return isCredit
    ? [{ ...recognition, words: words.slice(0, creditIndex) }, credit]
    : [recognition];
}

function createReading(
  recognition: Recognition,
  bounds: Bounds,
  pageLeft: number,
): LineReading | null {
  const words = removeNumbers(recognition.words).map((word) => ({
    ...word,
    left: word.left + pageLeft,
    right: word.right + pageLeft,
  }));
  const [firstWord, lastWord] = [words.at(0), words.at(-1)];
  if (!firstWord || !lastWord) return null;

  // Typefaces of one size differ in x-height and in letter width, but less in both together.
  const letterWidth =
    getSum(words.map(getWidth)) / getSum(words.map(({ text }) => estimateTextWidth(text)));
  return {
    ...recognition,
    left: firstWord.left,
    top: bounds.top,
    right: lastWord.right,
    bottom: bounds.bottom,
    words,
    text: joinWords(recognition.words),
    letterSize: Math.sqrt(getHeight(bounds) * letterWidth),
    isLegible: recognition.confidence >= MIN_LEGIBLE_CONFIDENCE,
  };
}
