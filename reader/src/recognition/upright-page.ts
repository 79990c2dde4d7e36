import type { Language } from "@chiosa/grammar";
import { rotateHalfTurn, type GrayImage } from "../image/gray-image";
import { findGlyphs } from "../layout/glyph-chains";
import { findTextLines, type TextLine } from "../layout/text-lines";
import { createLineImage } from "./line-image";
import type { OcrEngine } from "./ocr-engine";
import { CONCLUSIVE_CONFIDENCE, getSampleConfidence } from "./script-detection";

const SAMPLE_LINE_COUNT = 2;
/** Most photos are upright, so the half turn must read better by this much confidence. */
const MIN_CONFIDENCE_GAIN = 12;

type Sample = { line?: TextLine; model: Language; confidence: number };
export type UprightPage = { image: GrayImage; lines: TextLine[]; bestSample: Sample };

/** Finds the lines of a straightened page, turning it by 180° if it reads better so. */
export function findUprightPage(engine: OcrEngine, image: GrayImage): UprightPage {
  const page = createPage(engine, image);
  if (page.bestSample.confidence >= CONCLUSIVE_CONFIDENCE) return page;

  const turnedPage = createPage(engine, rotateHalfTurn(image));
  const gain = turnedPage.bestSample.confidence - page.bestSample.confidence;
  return gain > MIN_CONFIDENCE_GAIN ? turnedPage : page;
}

function createPage(engine: OcrEngine, image: GrayImage): UprightPage {
  const lines = findTextLines(findGlyphs(image));
  return { image, lines, bestSample: findBestSample(engine, image, lines) };
}

/** Tries both models on the start of the longest lines, until one is conclusive. */
function findBestSample(engine: OcrEngine, image: GrayImage, lines: TextLine[]): Sample {
  const linesByLength = [...lines].sort((a, b) => b.glyphs.length - a.glyphs.length);
  let best: Sample = { model: "la", confidence: 0 };
  for (const line of linesByLength.slice(0, SAMPLE_LINE_COUNT)) {
    const lineImage = createLineImage(image, line);
    for (const model of ["la", "grc"] as const) {
      const confidence = getSampleConfidence(engine, lineImage, model);
      if (confidence > best.confidence) best = { line, model, confidence };
      if (confidence >= CONCLUSIVE_CONFIDENCE) return best;
    }
  }
  return best;
}
