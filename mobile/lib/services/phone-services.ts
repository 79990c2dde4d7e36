import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { Appearance } from "react-native";
import { getApiUrl } from "./api-url";
import { createHttpApi } from "./http-api";
import { phoneFileSharer } from "./phone-file-sharer";
import { phonePhotoPicker } from "./phone-photo-picker";
import { phonePhotoStore } from "./phone-photo-store";
import type { Services } from "./services";

const TOKEN_KEY = "session-token";

export function createPhoneServices(): Omit<Services, "textReader" | "billing"> {
  const apiUrl = getApiUrl();
  return {
    createApi: (token) => createHttpApi(apiUrl, token),
    tokenStore: {
      getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
      setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
      clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
    },
    storage: AsyncStorage,
    photoPicker: phonePhotoPicker,
    photoStore: phonePhotoStore,
    fileSharer: phoneFileSharer,
    setNativeColorScheme: Appearance.setColorScheme,
  };
}
