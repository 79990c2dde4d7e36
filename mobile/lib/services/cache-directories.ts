import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";

const SHARED_FILES_DIRECTORY = "shared-files";
/** Where expo-image-picker, expo-image-manipulator and the reader leave their copies of a photo. */
const IMAGE_DIRECTORIES = ["ImagePicker", "ImageManipulator", "recognized-pages"];

export function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** The receiving app may read a file after the share sheet closes, so it stays until the next share. */
export function resetSharedFilesDirectory(): Directory {
  const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY);
  deleteDirectory(directory);
  directory.create();
  return directory;
}

export function deleteSharedFiles(): void {
  deleteDirectory(new Directory(Paths.cache, SHARED_FILES_DIRECTORY));
}

export async function deleteCachedPhotos(): Promise<void> {
  for (const name of IMAGE_DIRECTORIES) deleteDirectory(new Directory(Paths.cache, name));
  // `Image.loadAsync`, with which the reader scales a photo, always writes to this cache.
  await Image.clearDiskCache();
}
