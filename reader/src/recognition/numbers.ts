// Finds the numbers of lines, sections and exercises among the tokens of a line.
import { getHorizontalGap } from "../image/bounds";
import type { LineImage } from "./line-image";
import { joinWords, recognizeRange, type PlacedWord } from "./line-recognition";
import type { OcrEngine } from "./ocr-engine";

const MIN_NUMBER_CONFIDENCE = 85;
/** 5, 12., 3) or [4]. */
const NUMBER = /^[([]?\d+[.,)\]]*$/;
/** A letter that is no word by itself. At either end of a line it is a misread line number. */
const STRAY_LETTER = /^[b-df-hj-np-zSZα-ω]$/;

/** The Greek model takes digits for letters (5 for ὅ), so the Latin one checks its short words. */
export function rereadAsNumber(engine: OcrEngine, line: LineImage, token: PlacedWord): PlacedWord {
  const { text, confidence } = token;
  const canBeNumber =
    /^.{1,2}[.,)\]]$/.test(text) || (text.length <= 2 && confidence < MIN_NUMBER_CONFIDENCE);
  if (!canBeNumber || NUMBER.test(text)) return token;

  const [reread = token] = recognizeRange(engine, line, "la", token).words;
  const isNumber =
    NUMBER.test(reread.text) && reread.confidence > Math.max(confidence, MIN_NUMBER_CONFIDENCE);
  // The Latin model in turn reads ὁ as 6, but a digit has no separate breathing.
  const components = line.components.filter((other) => getHorizontalGap(other, token) < 0);
  return isNumber && components.length <= reread.text.length ? reread : token;
}

/** Keeps the words of a line, and its free-standing dashes and quotation marks. */
export function removeNumbers(tokens: PlacedWord[]): PlacedWord[] {
  // In a sans-serif heading, the Italian article after the number looks like one: "12 I druidi".
  const hasArticle = /^\d+\.? [1l|] \p{Ll}/u.test(joinWords(tokens));

  return tokens.flatMap((token, index) => {
    if (hasArticle && index === 1) return [{ ...token, text: "I" }];
    const isAtLineEnd = index === 0 || index === tokens.length - 1;
    const isWord =
      /\p{L}|^[—«-]$/u.test(token.text) && !(isAtLineEnd && STRAY_LETTER.test(token.text));
    return isWord ? [{ ...token, text: token.text.replace(/^\d+[.)]/, "") }] : [];
  });
}
