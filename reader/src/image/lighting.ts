import { clamp } from "../statistics";
import { createWhiteImage, samplePixel, shrinkImage, WHITE, type GrayImage } from "./gray-image";
import { closeImage } from "./morphology";

/** The paper's brightness is estimated on a grid with this many cells along the longer side. */
const GRID_SIZE = 360;
/** In grid cells: wider than a bold stroke, narrower than a shadow. */
const CLOSING_RADIUS = 3;

/** Divides each pixel by the brightness of the paper around it, which removes shadows. */
export function flattenLighting(image: GrayImage): GrayImage {
  const { width, height, pixels } = image;
  const cellSize = Math.max(3, Math.round(Math.max(width, height) / GRID_SIZE));
  const paper = closeImage(shrinkImage(image, cellSize), CLOSING_RADIUS, CLOSING_RADIUS);

  const getCellPosition = (pixel: number, cellCount: number): number =>
    clamp((pixel + 0.5) / cellSize - 0.5, 0, cellCount - 1);
  const paperColumns = Float32Array.from({ length: width }, (_, x) =>
    getCellPosition(x, paper.width),
  );

  const output = createWhiteImage(width, height);
  const gains = new Float32Array(paper.width + 1);
  for (let y = 0, index = 0; y < height; y++) {
    const paperY = getCellPosition(y, paper.height);
    for (let column = 0; column < paper.width; column++) {
      gains[column] = WHITE / (samplePixel(paper, column, paperY) + 1);
    }
    for (let x = 0; x < width; x++, index++) {
      const paperX = paperColumns[x] ?? 0;
      const column = paperX | 0;
      const leftGain = gains[column] ?? 0;
      const gain = leftGain + ((gains[column + 1] ?? 0) - leftGain) * (paperX - column);
      output.pixels[index] = gain * ((pixels[index] ?? 0) + 1);
    }
  }
  return output;
}
