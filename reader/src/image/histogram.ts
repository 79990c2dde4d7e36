import { WHITE, type GrayImage } from "./gray-image";

/** Anything lighter is noise or show-through, however pale the print. */
const MAX_INK_THRESHOLD = 210;

function getHistogram({ pixels }: GrayImage): Uint32Array {
  const counts = new Uint32Array(WHITE + 1);
  for (let index = 0; index < pixels.length; index++) {
    const value = pixels[index] ?? WHITE;
    counts[value] = (counts[value] ?? 0) + 1;
  }
  return counts;
}

/** The brightness below which `fraction` of the pixels lie. */
export function getBrightnessQuantile(image: GrayImage, fraction: number): number {
  let remainingCount = fraction * image.pixels.length;
  return getHistogram(image).findIndex((count) => (remainingCount -= count) <= 0);
}

/** Otsu's method: the brightness that best separates ink from paper. */
export function findInkThreshold(image: GrayImage): number {
  const histogram = getHistogram(image);
  const totalSum = histogram.reduce((sum, count, value) => sum + count * value, 0);
  let best = { threshold: 0, variance: 0 };
  let darkCount = 0;
  let darkSum = 0;
  histogram.forEach((count, value) => {
    darkCount += count;
    darkSum += count * value;
    const lightCount = image.pixels.length - darkCount;
    const meanDifference = (totalSum - darkSum) / lightCount - darkSum / darkCount;
    const variance = darkCount * lightCount * meanDifference ** 2;
    if (variance > best.variance) best = { threshold: value + 1, variance };
  });
  return Math.min(best.threshold, MAX_INK_THRESHOLD);
}
