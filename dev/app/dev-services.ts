import { createWebViewTextReader } from "@chiosa/reader";
import type { ComponentType } from "react";
import { Platform } from "react-native";
import { createPhoneServices } from "@/lib/services/phone-services";
import type { PhotoPicker, PhotoPickResult, Services, TextReader } from "@/lib/services/services";
import { SAMPLE_TEXTS } from "../samples";
import { appSwitches } from "./app-switches";
import { browserFileSharer } from "./browser-file-sharer";
import { browserPhotoStore, browserStorage, browserTokenStore } from "./browser-storage";
import { addBrowserStyles } from "./browser-styles";
import { createFixedTextReader } from "./fixed-text-reader";
import { createIframeTextReader } from "./iframe-text-reader";
import { createLocalBilling } from "./local-billing";
import { samplePhotoChooser } from "./sample-photo-chooser";

function addReaderSwitches(textReader: TextReader): TextReader {
  return {
    readPhoto(request) {
      if (appSwitches.noText) return createFixedTextReader().readPhoto(request);
      if (appSwitches.fixedText) return createFixedTextReader(SAMPLE_TEXTS[0]).readPhoto(request);
      return textReader.readPhoto(request);
    },
  };
}

function addPickerSwitches(photoPicker: PhotoPicker): PhotoPicker {
  return {
    ...photoPicker,
    async pickPhoto(source, options) {
      if (appSwitches.permissionDenied) return { status: "permission_denied" };
      const openPicker = (): Promise<PhotoPickResult> => photoPicker.pickPhoto(source, options);
      const chooser = source === "camera" && samplePhotoChooser.current;
      return chooser ? chooser.choosePhoto(openPicker) : openPicker();
    },
  };
}

export function createDevServices(): { services: Services; TextReaderHost?: ComponentType } {
  const isBrowser = Platform.OS === "web";
  if (isBrowser) addBrowserStyles();
  const { textReader, TextReaderHost } = isBrowser
    ? { textReader: createIframeTextReader(), TextReaderHost: undefined }
    : createWebViewTextReader();
  const deviceServices = {
    ...createPhoneServices(),
    ...(isBrowser && {
      tokenStore: browserTokenStore,
      storage: browserStorage,
      photoStore: browserPhotoStore,
      fileSharer: browserFileSharer,
      setNativeColorScheme: () => undefined,
    }),
  };
  const services = {
    ...deviceServices,
    textReader: addReaderSwitches(textReader),
    photoPicker: addPickerSwitches(deviceServices.photoPicker),
    billing: createLocalBilling(),
  };
  return { services, TextReaderHost };
}
