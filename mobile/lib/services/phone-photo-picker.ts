import * as ImagePicker from "expo-image-picker";
import type { PhotoPicker } from "./services";

export const phonePhotoPicker: PhotoPicker = {
  async pickPhoto(source, { crop }) {
    // The system's gallery picker runs outside the app and needs no permission.
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: "permission_denied" };
    }
    const launchPicker =
      source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const result = await launchPicker({ mediaTypes: ["images"], allowsEditing: crop, quality: 1 });
    const asset = result.assets?.[0];
    if (!asset) return { status: "cancelled" };
    return {
      status: "picked",
      photo: { uri: asset.uri, width: asset.width, height: asset.height },
    };
  },
};
