import { Directory, Paths } from "expo-file-system";

const SHARED_FILES_DIRECTORY = "shared-files";
/** Where expo-image-picker and expo-image-manipulator leave their copies of a photo. */
const IMAGE_DIRECTORIES = ["ImagePicker", "ImageManipulator"];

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

export function deleteCachedUserFiles(): void {
  for (const name of [SHARED_FILES_DIRECTORY, ...IMAGE_DIRECTORIES]) {
    deleteDirectory(new Directory(Paths.cache, name));
  }
}
