import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { saveImage } from "../../../reader/src/web-view/photo-files";
import { phonePhotoStore } from "./phone-photo-store";

const JPEG_DATA_URL = "data:image/jpeg;base64,UEFHRQ==";

test("saving a photo deletes the reader's copy", async () => {
  const cachedUri = saveImage(JPEG_DATA_URL);
  await phonePhotoStore.savePhoto("user", "page.jpg", cachedUri);
  expect(new File(cachedUri).exists).toBe(false);
  expect(await new File(await phonePhotoStore.getPhotoUri("user", "page.jpg")).text()).toBe("PAGE");
});

test("deleting all photos deletes the picker's copy", async () => {
  const pickedFile = new File(Paths.cache, "ImagePicker", "photo.jpg");
  pickedFile.create({ intermediates: true });
  await phonePhotoStore.deleteAllPhotos("user");
  expect(pickedFile.exists).toBe(false);
});

test("deleting all photos clears expo-image's disk cache", async () => {
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
  await phonePhotoStore.deleteAllPhotos("user");
  expect(clearDiskCache).toHaveBeenCalled();
});
