// The result of on-device text recognition: produced by the reader, shown by the app, never sent.
import type { Language } from "@chiosa/grammar";

/** In pixels of `RecognizedPage.image`. */
export type Box = { left: number; top: number; width: number; height: number };

export type RecognizedWord = { text: string; box: Box; isDoubtful: boolean };

export type RecognizedLine = {
  /** Only `passage` lines are taken by default; the student can toggle any line. */
  role: "passage" | "heading" | "author" | "other";
  box: Box;
  /** Without line numbers and footnote marks. A word split at the line end keeps its hyphen. */
  words: RecognizedWord[];
};

export type RecognizedPage = {
  /** The photo scaled down, turned upright and straightened, as a JPEG. */
  image: { uri: string; width: number; height: number };
  language: Language;
  /** Every line found, in reading order. Empty when the photo has no text. */
  lines: RecognizedLine[];
  /** Empty when the page has none. */
  title: string;
  author: string;
  isBlurred: boolean;
};

export type RecognitionRequest = {
  photo: { uri: string; width: number; height: number };
  /** Omitted to let the reader detect it. */
  language?: Language;
  /** Called with a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
};

export type RecognitionResult =
  | { status: "recognized"; page: RecognizedPage }
  | { status: "invalid_image" }
  | { status: "cancelled" };

export type RecognitionTask = { result: Promise<RecognitionResult>; cancel: () => void };
