import type { GrayImage } from "../image/gray-image";
import { MAX_PHOTO_SIDE } from "../protocol";

const JPEG_QUALITY = 0.75;

/** Applies the EXIF orientation and scales down. Resolves to null when the data is no image. */
export async function decodePhoto(dataUrl: string): Promise<GrayImage | null> {
  const blob = await (await fetch(dataUrl)).blob();
  const bitmap = await createImageBitmap(blob).catch(() => null);
  if (!bitmap) return null;

  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height));
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const context = createContext(width, height);
  // A transparent background counts as paper.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const rgbaPixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
  const pixels = new Uint8ClampedArray(rgbaPixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const rgba = rgbaPixels[index] ?? 0;
    pixels[index] =
      (77 * (rgba & 255) + 150 * ((rgba >> 8) & 255) + 29 * ((rgba >> 16) & 255)) >> 8;
  }
  return { width, height, pixels };
}

export async function encodeJpegDataUrl({ width, height, pixels }: GrayImage): Promise<string> {
  const imageData = new ImageData(width, height);
  const rgbaPixels = new Uint32Array(imageData.data.buffer);
  for (let index = 0; index < pixels.length; index++) {
    rgbaPixels[index] = 0xff000000 | ((pixels[index] ?? 0) * 0x010101);
  }
  const context = createContext(width, height);
  context.putImageData(imageData, 0, 0);
  const blob = await context.canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`Cannot read the JPEG: ${reader.error?.message}`));
    reader.readAsDataURL(blob);
  });
}

function createContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a canvas of ${width} x ${height} pixels.`);
  return context;
}
