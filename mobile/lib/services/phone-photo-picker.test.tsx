import * as ImagePicker from "expo-image-picker";
import { phonePhotoPicker } from "./phone-photo-picker";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PHOTO = { uri: "file:///cache/photo.jpg", width: 600, height: 800 };

test("denied storage access counts as a denied permission", async () => {
  const error = Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" });
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(error);
  expect(await phonePhotoPicker.pickPhoto("camera", { crop: false })).toEqual({
    status: "permission_denied",
  });
});

test.each([
  ["a photo", { canceled: false, assets: [PHOTO] }, PHOTO],
  ["an error", { code: "ERR_FAILED_TO_PICK_MEDIA", message: "" }, null],
  ["nothing", null, null],
])("recovering when %s is pending", async (_, pendingResult, expected) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pendingResult);
  expect(await phonePhotoPicker.recoverPhoto()).toEqual(expected);
});
