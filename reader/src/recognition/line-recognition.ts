import type { Language } from "@chiosa/grammar";
import { getEnclosingBounds, getHeight, getWidth, type HorizontalRange } from "../image/bounds";
import { cropImage } from "../image/gray-image";
import { getSum } from "../statistics";
import type { LineImage } from "./line-image";
import type { OcrEngine, OcrWord } from "./ocr-engine";
import { alignWords } from "./word-alignment";

export type PlacedWord = OcrWord & HorizontalRange;
export type Recognition = { model: Language; words: PlacedWord[]; confidence: number };

/** Reads the ink of `line` that lies within `range`. Word positions are in the line's image. */
export function recognizeRange(
  engine: OcrEngine,
  line: LineImage,
  model: Language,
  range: HorizontalRange = { left: 0, right: line.image.width },
): Recognition {
  const components = line.components.filter(({ left }) => left >= range.left && left < range.right);
  if (components.length === 0) return { model, words: [], confidence: 0 };

  const rows = { top: 0, bottom: line.image.height };
  const ink = cropImage(line.image, { ...getEnclosingBounds(components), ...rows });
  const padding = Math.round(line.xHeight / 2);
  const image = cropImage(ink, { left: -padding, right: ink.width + padding, ...rows });

  // A wide space sometimes reads as a dash.
  const hasDash = components.some(
    (component) => getWidth(component) > Math.max(3 * getHeight(component), 0.8 * line.xHeight),
  );
  const ocrWords = engine
    .recognize(image, model)
    .filter(({ text }) => hasDash || !/^—+$/.test(text));
  const ranges = alignWords(
    ocrWords.map(({ text }) => text),
    components,
    line.xHeight,
  );
  const words = ocrWords.map((word, index) => ({ ...word, ...(ranges[index] ?? range) }));
  const totalWidth = getSum(words.map(getWidth));
  const confidence = getSum(words.map((word) => (word.confidence * getWidth(word)) / totalWidth));
  return { model, words, confidence };
}

export function joinWords(words: { text: string }[]): string {
  return words.map(({ text }) => text).join(" ");
}
