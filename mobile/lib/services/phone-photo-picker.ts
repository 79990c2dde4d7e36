import * as ImagePicker from "expo-image-picker";
import type { PhotoPicker, PickedPhoto } from "./services";

function getPhoto({ assets }: ImagePicker.ImagePickerResult): PickedPhoto | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

/** Before Android 10 the camera also asks for storage access, and rejects when that is denied. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS"
  );
}

export const phonePhotoPicker: PhotoPicker = {
  async pickPhoto(source, { crop }) {
    // The system's gallery picker runs outside the app and needs no permission.
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: "permission_denied" };
    }
    const launchPicker =
      source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    try {
      const result = await launchPicker({
        mediaTypes: ["images"],
        allowsEditing: crop,
        quality: 1,
      });
      const photo = getPhoto(result);
      return photo ? { status: "picked", photo } : { status: "cancelled" };
    } catch (error) {
      if (isPermissionError(error)) return { status: "permission_denied" };
      throw error;
    }
  },
  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? getPhoto(result) : null;
  },
};
