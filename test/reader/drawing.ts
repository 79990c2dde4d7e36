// Draws the rectangles that stand for ink in the unit tests of the reader.
import { createWhiteImage } from "../../reader/src/image/gray-image";

export function createRectangle(left, top, width, height) {
  return { left, top, right: left + width, bottom: top + height };
}

export function drawImage(width, height, rectangles) {
  const image = createWhiteImage(width, height);
  for (const { left, top, right, bottom, brightness = 0 } of rectangles) {
    for (let y = top; y < bottom; y++)
      image.pixels.fill(brightness, y * width + left, y * width + right);
  }
  return image;
}

/** Letters are 16 pixels wide, 20 high and 4 apart. */
export function createLetters(left, baseline, count) {
  return Array.from({ length: count }, (_, index) =>
    createRectangle(left + 20 * index, baseline - 20, 16, 20),
  );
}
