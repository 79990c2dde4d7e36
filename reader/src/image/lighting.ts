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

  const output = createWhiteImage(width, height);
  for (let y = 0, index = 0; y < height; y++) {
    const paperY = clamp((y + 0.5) / cellSize - 0.5, 0, paper.height - 1);
    for (let x = 0; x < width; x++, index++) {
      const paperX = clamp((x + 0.5) / cellSize - 0.5, 0, paper.width - 1);
      const brightness = samplePixel(paper, paperX, paperY);
      output.pixels[index] = (WHITE * ((pixels[index] ?? 0) + 1)) / (brightness + 1);
    }
  }
  return output;
}
