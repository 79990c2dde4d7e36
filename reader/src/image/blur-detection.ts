import { shrinkImage, type GrayImage } from "./gray-image";
import { getBrightnessQuantile } from "./histogram";

/** Less contrast than this is blank paper. */
const MIN_INK_CONTRAST = 25;
const MIN_RETAINED_CONTRAST = 0.8;

/** Sharp strokes fade when averaged over half an x-height. Blurred ones have faded already. */
export function hasBlurredInk(image: GrayImage, xHeight: number): boolean {
  const fineContrast = getContrast(shrinkImage(image, Math.ceil(xHeight / 8)));
  const coarseContrast = getContrast(shrinkImage(image, Math.ceil(xHeight / 2)));
  return fineContrast > MIN_INK_CONTRAST && coarseContrast > MIN_RETAINED_CONTRAST * fineContrast;
}

function getContrast(image: GrayImage): number {
  return getBrightnessQuantile(image, 0.5) - getBrightnessQuantile(image, 0.005);
}
