import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { MAX_PHOTO_SIDE } from "../protocol";

const JPEG_DATA_URL_PREFIX = "data:image/jpeg;base64,";

/** Resolves to the scaled-down photo as a data URL, or to null when the file is no image. */
export async function loadPhoto(photoUri: string): Promise<string | null> {
  // expo-image subsamples while it decodes. Given the URI, the manipulator would first decode all
  // of a 48-megapixel photo (192 MB), and on iOS copy it to apply the orientation.
  const maxSize = { maxWidth: MAX_PHOTO_SIDE, maxHeight: MAX_PHOTO_SIDE };
  const scaledImage = await Image.loadAsync(photoUri, maxSize).catch(() => null);
  if (!scaledImage) return null;

  const context = ImageManipulator.manipulate(scaledImage);
  const uprightImage = await context.renderAsync();
  const { uri } = await uprightImage.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 });
  for (const nativeObject of [scaledImage, context, uprightImage]) nativeObject.release();

  const file = new File(uri);
  const base64 = await file.base64();
  file.delete();
  return JPEG_DATA_URL_PREFIX + base64;
}

/** Writes the image to the cache directory and returns its file URI. */
export function saveImage(jpegDataUrl: string): string {
  const file = new File(Paths.cache, "recognized-pages", `${Date.now()}.jpg`);
  file.create({ intermediates: true });
  file.write(jpegDataUrl.slice(JPEG_DATA_URL_PREFIX.length), { encoding: "base64" });
  return file.uri;
}
