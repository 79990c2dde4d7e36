import type { Language } from "@chiosa/grammar";
import type { LineImage } from "./line-image";
import { joinWords, recognizeRange, type Recognition } from "./line-recognition";
import type { OcrEngine } from "./ocr-engine";

/** A model rarely reaches this confidence on the other alphabet, or on upside-down text. */
export const CONCLUSIVE_CONFIDENCE = 75;
export const MIN_LEGIBLE_CONFIDENCE = 50;
/** In x-heights: about three words. */
const SAMPLE_WIDTH = 20;

/** The confidence of `model` on the first words of `line`. */
export function getSampleConfidence(engine: OcrEngine, line: LineImage, model: Language): number {
  return recognizeRange(engine, line, model, { left: 0, right: SAMPLE_WIDTH * line.xHeight })
    .confidence;
}

/** Reads `line` with `expectedModel`, or with the other one if that suits its alphabet better. */
export function recognizeInBestScript(
  engine: OcrEngine,
  line: LineImage,
  expectedModel: Language,
): Recognition {
  const expected = recognizeRange(engine, line, expectedModel);
  // One Italian word can pass for Greek, as Esopo for Εβορο, but then it has no accent.
  const isPlausible =
    expectedModel === "la" || /\p{M}/u.test(joinWords(expected.words).normalize("NFD"));
  if (isPlausible && expected.confidence >= CONCLUSIVE_CONFIDENCE) return expected;

  const otherModel = expectedModel === "la" ? "grc" : "la";
  if (getSampleConfidence(engine, line, otherModel) <= expected.confidence) return expected;
  const other = recognizeRange(engine, line, otherModel);
  // Accents keep the Greek model's confidence low, so Latin must also be legible to win.
  const minConfidence = otherModel === "la" ? MIN_LEGIBLE_CONFIDENCE : 0;
  return other.confidence > Math.max(expected.confidence, minConfidence) ? other : expected;
}
