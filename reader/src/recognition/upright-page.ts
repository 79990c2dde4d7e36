import { getWidth } from "../image/bounds";
import { rotateHalfTurn, type GrayImage } from "../image/gray-image";
import { findGlyphs } from "../layout/glyph-chains";
import { findTextLines, type TextLine } from "../layout/text-lines";
import { createLineImage } from "./line-image";
import type { OcrEngine } from "./ocr-engine";
import { CONCLUSIVE_CONFIDENCE, getSampleConfidence } from "./script-detection";

const SAMPLE_LINE_COUNT = 2;
/** Most photos are upright, so the half turn must read better by this much confidence. */
const MIN_CONFIDENCE_GAIN = 12;

export type UprightPage = { image: GrayImage; lines: TextLine[] };

/** Finds the lines of a straightened page, turning it by 180° if it reads better so. */
export function findUprightPage(engine: OcrEngine, image: GrayImage): UprightPage {
  const page = createPage(image);
  const confidence = getPageConfidence(engine, page);
  if (confidence >= CONCLUSIVE_CONFIDENCE) return page;

  const turnedPage = createPage(rotateHalfTurn(image));
  return getPageConfidence(engine, turnedPage) > confidence + MIN_CONFIDENCE_GAIN
    ? turnedPage
    : page;
}

function createPage(image: GrayImage): UprightPage {
  return { image, lines: findTextLines(findGlyphs(image)) };
}

/** The best confidence of either model on the widest lines; it stops at a conclusive one. */
function getPageConfidence(engine: OcrEngine, { image, lines }: UprightPage): number {
  const widestLines = [...lines]
    .sort((a, b) => getWidth(b) - getWidth(a))
    .slice(0, SAMPLE_LINE_COUNT);
  let confidence = 0;
  for (const line of widestLines) {
    const lineImage = createLineImage(image, line);
    for (const model of ["la", "grc"] as const) {
      confidence = Math.max(confidence, getSampleConfidence(engine, lineImage, model));
      if (confidence >= CONCLUSIVE_CONFIDENCE) return confidence;
    }
  }
  return confidence;
}
