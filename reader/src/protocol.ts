// The messages between the app and the reader's page. Both directions carry them as JSON strings.
import type { RecognizedPage } from "@chiosa/contract";
import type { Language } from "@chiosa/grammar";

/** In pixels. At this size a whole textbook page still has lower-case letters 15 pixels high. */
export const MAX_PHOTO_SIDE = 2400;

export type ReadRequest = { photoDataUrl: string; language?: Language };

export type PageMessage =
  /** The page has loaded Tesseract and accepts a `ReadRequest`. */
  | { type: "ready" }
  | { type: "progress"; fraction: number }
  /** `page.image.uri` is a data URL. */
  | { type: "recognized"; page: RecognizedPage }
  | { type: "invalid_image" }
  | { type: "error"; message: string };
