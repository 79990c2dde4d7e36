interface Window {
  /** Injected by react-native-webview. */
  ReactNativeWebView?: { postMessage: (message: string) => void };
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
