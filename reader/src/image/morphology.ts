import { createWhiteImage, WHITE, type GrayImage } from "./gray-image";

/**
 * Morphological closing: erases every dark shape that cannot contain a rectangle of the given
 * radii, and keeps the edges of larger shapes where they are.
 */
export function closeImage(image: GrayImage, radiusX: number, radiusY: number): GrayImage {
  const dilate = (source: GrayImage): GrayImage =>
    dilateAndTranspose(dilateAndTranspose(source, radiusX), radiusY);
  return invertImage(dilate(invertImage(dilate(image))));
}

function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((value) => WHITE - value) };
}

/** Takes the maximum along each row. Applied twice, it covers both axes. */
function dilateAndTranspose({ width, height, pixels }: GrayImage, radius: number): GrayImage {
  const output = createWhiteImage(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const end = y * width + Math.min(x + radius, width - 1);
      let maximum = 0;
      for (
        let index = y * width + Math.max(x - radius, 0);
        index <= end && maximum < WHITE;
        index++
      ) {
        maximum = Math.max(maximum, pixels[index] ?? 0);
      }
      output.pixels[x * height + y] = maximum;
    }
  }
  return output;
}
