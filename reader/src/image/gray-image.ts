import { getHeight, getWidth, type Bounds } from "./bounds";

/** Pixels run row by row, from 0 (black) to 255 (white). */
export type GrayImage = { width: number; height: number; pixels: Uint8ClampedArray };

export const WHITE = 255;

export function createWhiteImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8ClampedArray(width * height).fill(WHITE) };
}

/** Interpolates bilinearly. Everything outside `image` is white. */
export function samplePixel({ width, height, pixels }: GrayImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x > width - 1 || y > height - 1) return WHITE;
  const column = x | 0;
  const row = y | 0;
  const index = row * width + column;
  const topLeft = pixels[index] ?? WHITE;
  const bottomLeft = pixels[index + width] ?? WHITE;
  const top = topLeft + ((pixels[index + 1] ?? WHITE) - topLeft) * (x - column);
  const bottom = bottomLeft + ((pixels[index + width + 1] ?? WHITE) - bottomLeft) * (x - column);
  return top + (bottom - top) * (y - row);
}

/** Averages each square of `factor` x `factor` pixels. */
export function shrinkImage(image: GrayImage, factor: number): GrayImage {
  const { width, height, pixels } = image;
  const output = createWhiteImage(Math.ceil(width / factor), Math.ceil(height / factor));
  for (let top = 0, index = 0; top < height; top += factor) {
    const bottom = Math.min(top + factor, height);
    for (let left = 0; left < width; left += factor) {
      const right = Math.min(left + factor, width);
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) sum += pixels[y * width + x] ?? WHITE;
      }
      output.pixels[index++] = sum / ((bottom - top) * (right - left));
    }
  }
  return output;
}

/** `bounds` are integers and may extend beyond `image`, where the result is white. */
export function cropImage(image: GrayImage, bounds: Bounds): GrayImage {
  const output = createWhiteImage(getWidth(bounds), getHeight(bounds));
  const left = Math.max(bounds.left, 0);
  const right = Math.min(bounds.right, image.width);
  for (let y = Math.max(bounds.top, 0); y < Math.min(bounds.bottom, image.height); y++) {
    const row = image.pixels.subarray(y * image.width + left, y * image.width + right);
    output.pixels.set(row, (y - bounds.top) * output.width + left - bounds.left);
  }
  return output;
}

export function rotateHalfTurn(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.slice().reverse() };
}

/** Maps `blackPoint` to black and `whitePoint` to white. */
export function stretchContrast(
  image: GrayImage,
  blackPoint: number,
  whitePoint: number,
): GrayImage {
  const scale = WHITE / Math.max(1, whitePoint - blackPoint);
  const pixels = image.pixels.slice();
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = ((pixels[index] ?? WHITE) - blackPoint) * scale;
  }
  return { ...image, pixels };
}
