import { cropImage, shrinkImage, WHITE, type GrayImage } from "./gray-image";
import { getBrightnessQuantile } from "./histogram";

/** Averages out the sensor's noise. */
const SHRINK_FACTOR = 3;
const BLOCKS_PER_SIDE = 32;
/** The share of a block's contrast that its brightest third must span to count as texture. */
const MIN_RELATIVE_SPREAD = 0.14;
const MIN_ABSOLUTE_SPREAD = 8;

/** Paints white, in place, the grain of a desk or cloth around the page. */
export function eraseBackgroundTexture(image: GrayImage): void {
  const smallImage = shrinkImage(image, SHRINK_FACTOR);
  const size = Math.ceil(Math.max(smallImage.width, smallImage.height) / BLOCKS_PER_SIDE);
  const textureMap = Array.from({ length: Math.ceil(smallImage.height / size) }, (_, row) =>
    Array.from({ length: Math.ceil(smallImage.width / size) }, (_, column) => {
      const right = Math.min((column + 1) * size, smallImage.width);
      const bottom = Math.min((row + 1) * size, smallImage.height);
      return isTexture(
        cropImage(smallImage, { left: right - size, top: bottom - size, right, bottom }),
      );
    }),
  );

  // Each block follows the majority around it, so a single misjudged one never erases print.
  textureMap.forEach((cells, row) => {
    for (const column of cells.keys()) {
      const neighbors = sliceAround(textureMap, row).flatMap((other) => sliceAround(other, column));
      const isBackground = neighbors.filter(Boolean).length > neighbors.length / 2;
      if (isBackground) eraseBlock(image, column, row, size * SHRINK_FACTOR);
    }
  });
}

/** In print the brightest pixels are all the same paper. In a texture they vary like the rest. */
function isTexture(block: GrayImage): boolean {
  const brightest = getBrightnessQuantile(block, 0.97);
  const spread = brightest - getBrightnessQuantile(block, 0.65);
  const contrast = brightest - getBrightnessQuantile(block, 0.001);
  return spread > Math.max(MIN_ABSOLUTE_SPREAD, MIN_RELATIVE_SPREAD * contrast);
}

function sliceAround<Item>(items: Item[], index: number): Item[] {
  return items.slice(Math.max(0, index - 1), index + 2);
}

function eraseBlock({ width, pixels }: GrayImage, column: number, row: number, size: number): void {
  const right = Math.min((column + 1) * size, width);
  for (let y = row * size; y < (row + 1) * size; y++) {
    pixels.fill(WHITE, y * width + column * size, y * width + right);
  }
}
