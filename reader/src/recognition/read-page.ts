import { LIMITS, type RecognizedPage } from "@chiosa/contract";
import type { Language } from "@chiosa/grammar";
import { eraseBackgroundTexture } from "../image/background";
import { hasBlurredInk } from "../image/blur-detection";
import { getHeight } from "../image/bounds";
import type { GrayImage } from "../image/gray-image";
import { flattenLighting } from "../image/lighting";
import { sortInReadingOrder } from "../layout/reading-order";
import { getMedian } from "../statistics";
import { straightenPage } from "../straightening/straighten-page";
import { joinWords } from "./line-recognition";
import type { OcrEngine } from "./ocr-engine";
import { createPageText } from "./page-text";
import { readLine, type LineReading } from "./read-line";
import { findUprightPage, type UprightPage } from "./upright-page";

/** The share of the time that passes before the first line is read. */
const PREPARATION_FRACTION = 0.3;
/** A soft photo whose lines read with this confidence needs no retake. */
const MIN_USABLE_CONFIDENCE = 80;
/** Assumed when no line is found, as a share of the photo's longer side. */
const TYPICAL_X_HEIGHT = 0.01;

export type ReadOptions = { language?: Language; onProgress: (fraction: number) => void };
export type PageReading = Omit<RecognizedPage, "image"> & { image: GrayImage };

export function readPage(engine: OcrEngine, photo: GrayImage, options: ReadOptions): PageReading {
  const evenPhoto = flattenLighting(photo);
  eraseBackgroundTexture(evenPhoto);
  options.onProgress(PREPARATION_FRACTION / 3);
  const page = findUprightPage(engine, straightenPage(evenPhoto) ?? evenPhoto);
  options.onProgress(PREPARATION_FRACTION);
  const readings = readLines(engine, page, options);

  const confidence = getMedian(readings.map((reading) => reading.confidence));
  const xHeight =
    getMedian(readings.map(getHeight)) || TYPICAL_X_HEIGHT * Math.max(photo.width, photo.height);
  return {
    ...createPageText(hasText(readings) ? readings : [], options.language),
    image: page.image,
    isBlurred: confidence < MIN_USABLE_CONFIDENCE && hasBlurredInk(page.image, xHeight),
  };
}

/** Any picture yields a few letters somewhere. */
function hasText(readings: LineReading[]): boolean {
  return (
    joinWords(readings.filter(({ isLegible }) => isLegible)).length >= LIMITS.sourceTextMinLength
  );
}

function readLines(
  engine: OcrEngine,
  { image, lines, bestSample }: UprightPage,
  { onProgress }: ReadOptions,
): LineReading[] {
  const readings: LineReading[] = [];
  sortInReadingOrder(lines).forEach((line, index) => {
    const previousModel = readings.findLast(({ isLegible }) => isLegible)?.model ?? "la";
    const expectedModel = line === bestSample.line ? bestSample.model : previousModel;
    readings.push(...readLine(engine, image, line, expectedModel));
    onProgress(PREPARATION_FRACTION + ((1 - PREPARATION_FRACTION) * (index + 1)) / lines.length);
  });
  // A stain that turned out not to be text may have passed for a column.
  return sortInReadingOrder(readings);
}
