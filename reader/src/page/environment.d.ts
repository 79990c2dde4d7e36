interface Window {
  /** Injected by react-native-webview. */
  ReactNativeWebView?: { postMessage: (message: string) => void };
}

/** Exists only in workers, whose type library cannot be loaded beside the DOM's. */
declare class FileReaderSync {
  readAsDataURL(blob: Blob): string;
}

declare module "tesseract.js-core/*-lstm.js" {
  const createCore: import("../recognition/tesseract-core").CreateTesseractCore;
  export default createCore;
}

// scripts/build-page.ts turns each binary file into a data URL of its gzipped bytes.
declare module "*.wasm" {
  const gzipDataUrl: string;
  export default gzipDataUrl;
}
declare module "*.traineddata" {
  export { default } from "*.wasm";
}
declare module "*.traineddata.gz" {
  export { default } from "*.wasm";
}
