import type { Language } from "@chiosa/grammar";
import { getHeight, getHorizontalGap, getWidth, type Bounds } from "../image/bounds";
import type { GrayImage } from "../image/gray-image";
import type { PrintedLine } from "../layout/paragraphs";
import { getSum } from "../statistics";
import { checkWordsAgainstInk } from "../words/ink-check";
import { findFootnoteMarks } from "./footnote-marks";
import { createLineImage, removeComponents, type LineImage } from "./line-image";
import { recognizeRange, type PlacedWord } from "./line-recognition";
import type { OcrEngine } from "./ocr-engine";
import { recognizeInBestScript } from "./script-detection";
import { estimateTextWidth } from "./word-alignment";

const MIN_LEGIBLE_CONFIDENCE = 50;
/** Letter count times confidence. The page's edge or a stain yields no word that reaches it. */
const MIN_WORD_EVIDENCE = 150;
const MIN_NUMBER_CONFIDENCE = 85;
/** The number of a line, a section or an exercise: 5, 12., 3) or [4]. */
const NUMBER = /^[([]?\d+[.,)\]]*$/;
/** A letter that is no word by itself. At either end of a line it is a misread line number. */
const STRAY_LETTER = /^[b-df-hj-np-zSZα-ω]$/;

/** `words` have page coordinates, and lack the numbers that `text` still holds. */
export type LineReading = PrintedLine & {
  model: Language;
  confidence: number;
  words: PlacedWord[];
};

/** Returns null when the ink within `bounds` is not text. */
export function readLine(
  engine: OcrEngine,
  page: GrayImage,
  bounds: Bounds,
  expectedModel: Language,
): LineReading | null {
  const lineWithFootnotes = createLineImage(page, bounds);
  const footnoteMarks = findFootnoteMarks(lineWithFootnotes);
  const line = removeComponents(lineWithFootnotes, footnoteMarks);

  const {
    model,
    confidence,
    words: rawTokens,
  } = recognizeInBestScript(engine, line, expectedModel);
  if (!rawTokens.some(isConvincing)) return null;
  const rereadTokens =
    model === "grc" ? rawTokens.map((token) => rereadAsNumber(engine, line, token)) : rawTokens;
  const tokens = checkWordsAgainstInk(rereadTokens, model, line, footnoteMarks);
  const words = removeNumbers(tokens).map((word) => ({
    ...word,
    left: word.left + line.pageLeft,
    right: word.right + line.pageLeft,
  }));
  if (words.length === 0) return null;

  // Typefaces of one size differ in x-height and in letter width, but less in both together.
  const letterWidth =
    getSum(words.map(getWidth)) / getSum(words.map(({ text }) => estimateTextWidth(text)));
  return {
    ...bounds,
    model,
    confidence,
    words,
    text: tokens.map(({ text }) => text).join(" "),
    letterSize: Math.sqrt(getHeight(bounds) * letterWidth),
    isLegible: confidence >= MIN_LEGIBLE_CONFIDENCE,
  };
}

function isConvincing({ text, confidence }: PlacedWord): boolean {
  return text.replace(/\P{L}/gu, "").length * confidence >= MIN_WORD_EVIDENCE;
}

/** The Greek model takes digits for letters (5 for ὅ), so the Latin one checks its short words. */
function rereadAsNumber(engine: OcrEngine, line: LineImage, token: PlacedWord): PlacedWord {
  const { text, confidence } = token;
  const canBeNumber =
    /^.{1,2}[.,)\]]$/.test(text) || (text.length <= 2 && confidence < MIN_NUMBER_CONFIDENCE);
  if (!canBeNumber || NUMBER.test(text)) return token;

  const [reread = token] = recognizeRange(engine, line, "la", token).words;
  const isNumber =
    NUMBER.test(reread.text) && reread.confidence > Math.max(confidence, MIN_NUMBER_CONFIDENCE);
  // The Latin model in turn reads ὁ as 6, but a digit has no separate breathing.
  const componentCount = line.components.filter(
    (component) => getHorizontalGap(component, token) < 0,
  ).length;
  return isNumber && componentCount <= reread.text.length ? reread : token;
}

function removeNumbers(tokens: PlacedWord[]): PlacedWord[] {
  return tokens.flatMap((token, index) => {
    const isAtLineEnd = index === 0 || index === tokens.length - 1;
    const isWord =
      /\p{L}|^[—«-]$/u.test(token.text) && !(isAtLineEnd && STRAY_LETTER.test(token.text));
    return isWord ? [{ ...token, text: token.text.replace(/^\d+[.)]/, "") }] : [];
  });
}
