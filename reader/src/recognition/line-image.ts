// Cuts one text line out of the page and cleans it. Lengths in the constants are in x-heights.
import { getHeight, getHorizontalGap, type Bounds } from "../image/bounds";
import { eraseComponent, findComponents, type Component } from "../image/components";
import { cropImage, stretchContrast, WHITE, type GrayImage } from "../image/gray-image";
import { getBrightnessQuantile } from "../image/histogram";
import { closeImage } from "../image/morphology";

const HEIGHT_ABOVE_BASELINE = 2.3;
const DEPTH_BELOW_BASELINE = 1;
/** Takes in the punctuation and quotation marks at both ends. */
const SIDE_MARGIN = 2;
const MAX_PUNCTUATION_GAP = 0.9;
const MIN_UNDERLINE_LENGTH = 1.5;

const INK_THRESHOLD = 170;
/** Blurred hairlines are lighter than `INK_THRESHOLD`, and darker than this. */
export const FAINT_INK_THRESHOLD = 225;
/** The share of the contrast, next to the paper's brightness, that counts as white. */
const NOISE_MARGIN = 0.03;

export type LineImage = {
  image: GrayImage;
  /** The x coordinate of `image` on the page. */
  pageLeft: number;
  baseline: number;
  xHeight: number;
  /** The ink that remains in `image`, from left to right. */
  components: Component[];
};

export function createLineImage(page: GrayImage, line: Bounds): LineImage {
  const xHeight = getHeight(line);
  const baseline = Math.round(HEIGHT_ABOVE_BASELINE * xHeight);
  const margin = Math.round(SIDE_MARGIN * xHeight);
  const pageLeft = line.left - margin;
  const strip = cropImage(page, {
    left: pageLeft,
    top: line.bottom - baseline,
    right: line.right + margin,
    bottom: line.bottom + Math.round(DEPTH_BELOW_BASELINE * xHeight),
  });

  const inkLevel = getBrightnessQuantile(cropImage(page, line), 0.05);
  const paperLevel = getBrightnessQuantile(strip, 0.6);
  const image = stretchContrast(
    strip,
    inkLevel,
    paperLevel - NOISE_MARGIN * (paperLevel - inkLevel),
  );
  eraseUnderlines(image, baseline, xHeight);

  const components = findComponents(image, INK_THRESHOLD).sort((a, b) => a.left - b.left);
  const lineImage = { image, pageLeft, baseline, xHeight, components };
  const ownLine = removeComponents(
    lineImage,
    components.filter((component) => isStray(component, lineImage)),
  );
  return removeComponents(ownLine, findMarginComponents(ownLine, margin));
}

/** Erases `components` from the line's image, in place, and returns the line without them. */
export function removeComponents(line: LineImage, components: Component[]): LineImage {
  const margin = Math.ceil(line.xHeight / 16);
  for (const component of components) eraseComponent(line.image, component, margin);
  return { ...line, components: line.components.filter((other) => !components.includes(other)) };
}

/** Divides out long horizontal strokes below the baseline, which keeps the darker descenders. */
function eraseUnderlines(image: GrayImage, baseline: number, xHeight: number): void {
  const top = baseline + Math.ceil(0.05 * xHeight);
  const zone = cropImage(image, { left: 0, top, right: image.width, bottom: image.height });
  const strokes = closeImage(zone, Math.round((MIN_UNDERLINE_LENGTH * xHeight) / 2), 0);
  for (let index = 0; index < zone.pixels.length; index++) {
    const ratio = ((zone.pixels[index] ?? WHITE) + 1) / ((strokes.pixels[index] ?? WHITE) + 1);
    image.pixels[top * image.width + index] = WHITE * ratio;
  }
}

/** Whether `component` is a speck, or belongs to the line above or below. */
function isStray(component: Component, { image, baseline, xHeight }: LineImage): boolean {
  const isSpeck = component.area < 0.008 * xHeight ** 2;
  const isAbove = component.bottom < baseline - (component.top === 0 ? 1.1 : 1.75) * xHeight;
  const isBelow =
    component.top > baseline + (component.bottom === image.height ? 0.1 : 0.5) * xHeight;
  return isSpeck || isAbove || isBelow;
}

/** Finds the ink in the side margins that is too far out to be the line's punctuation. */
function findMarginComponents(
  { image, xHeight, components }: LineImage,
  margin: number,
): Component[] {
  const text = { left: margin, right: image.width - margin };
  const byDistance = [...components].sort(
    (a, b) => getHorizontalGap(a, text) - getHorizontalGap(b, text),
  );
  return byDistance.filter((component) => {
    if (getHorizontalGap(component, text) > MAX_PUNCTUATION_GAP * xHeight) return true;
    text.left = Math.min(text.left, component.left);
    text.right = Math.max(text.right, component.right);
    return false;
  });
}

/** Whether `component` fills most of the band of the short letters, as no punctuation does. */
export function isLetter(component: Bounds, { baseline, xHeight }: LineImage): boolean {
  return component.top < baseline - 0.65 * xHeight && component.bottom > baseline - 0.25 * xHeight;
}
