import { Directory, File, Paths } from "expo-file-system";
import { deleteCachedPhotos, deleteDirectory, deleteSharedFiles } from "./cache-directories";
import type { PhotoStore } from "./services";

function getPhotoDirectory(userId: string): Directory {
  return new Directory(Paths.document, "photos", userId);
}

export const phonePhotoStore: PhotoStore = {
  async savePhoto(userId, fileName, sourceUri) {
    const directory = getPhotoDirectory(userId);
    directory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(new File(directory, fileName), { overwrite: true });
    // Otherwise the cached copies would outlast the deletion of their passage.
    await deleteCachedPhotos();
  },
  getPhotoUri(userId, fileName) {
    const file = new File(getPhotoDirectory(userId), fileName);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  deletePhoto(userId, fileName) {
    const file = new File(getPhotoDirectory(userId), fileName);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
  async deleteAllPhotos(userId) {
    deleteDirectory(getPhotoDirectory(userId));
    deleteSharedFiles();
    await deleteCachedPhotos();
  },
};
