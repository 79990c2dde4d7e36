// The messages between the page and its worker, which carry images as pixels.
import type { Language } from "@chiosa/grammar";
import type { GrayImage } from "../image/gray-image";
import type { PageMessage } from "../protocol";
import type { readPage } from "../recognition/read-page";

export type WorkerRequest = { photo: GrayImage; language?: Language };

export type WorkerMessage =
  | Extract<PageMessage, { type: "ready" | "progress" | "error" }>
  | { type: "recognized"; page: ReturnType<typeof readPage> };
