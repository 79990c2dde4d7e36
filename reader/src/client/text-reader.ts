import type { RecognitionRequest, RecognitionResult, RecognitionTask } from "@chiosa/contract";
import { runPageSession, type OpenPage, type SessionOptions } from "./page-session";

export type { PageConnection, PageListener } from "./page-session";

export type TextReader = { readPhoto: (request: RecognitionRequest) => RecognitionTask };

/** What differs between the phone's WebView and a browser's iframe. */
export type ReaderPlatform = {
  /** Resolves to a data URL of the photo, or to null when the file cannot be read. */
  loadPhoto: (photoUri: string) => Promise<string | null>;
  openPage: OpenPage;
  /** Stores the straightened photo and returns its URI. */
  saveImage: (jpegDataUrl: string) => string;
};

/** A task's `result` rejects when the page fails twice in a row. */
export function createTextReader(platform: ReaderPlatform): TextReader {
  return {
    readPhoto(request) {
      const controller = new AbortController();
      return {
        result: readPhoto(platform, request, controller.signal),
        cancel: () => controller.abort(),
      };
    },
  };
}

async function readPhoto(
  { loadPhoto, openPage, saveImage }: ReaderPlatform,
  { photo, language, onProgress }: RecognitionRequest,
  signal: AbortSignal,
): Promise<RecognitionResult> {
  const photoDataUrl = await loadPhoto(photo.uri);
  if (photoDataUrl === null) return { status: "invalid_image" };

  const request = { photoDataUrl, language };
  const options: SessionOptions = { openPage, request, signal, onProgress };
  // A phone kills a WebView's process under memory pressure or in the background: retry once.
  const result = await runPageSession(options).catch(() => runPageSession(options));
  if (result.type !== "recognized") return { status: result.type };

  const image = { ...result.page.image, uri: saveImage(result.page.image.uri) };
  return { status: "recognized", page: { ...result.page, image } };
}
