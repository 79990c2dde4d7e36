import type { PageMessage, ReadRequest } from "../protocol";
import type { OcrEngine } from "../recognition/ocr-engine";
import { readPage } from "../recognition/read-page";
import { decodePhoto, encodeJpegDataUrl } from "./image-codec";
import { loadEngine } from "./load-engine";

function postToPage(message: PageMessage): void {
  self.postMessage(message);
}

function postError(error: unknown): void {
  postToPage({ type: "error", message: String(error) });
}

async function handleRequest(engine: OcrEngine, request: ReadRequest): Promise<PageMessage> {
  const photo = await decodePhoto(request.photoDataUrl);
  if (!photo) return { type: "invalid_image" };

  const page = readPage(engine, photo, {
    language: request.language,
    onProgress: (fraction) => postToPage({ type: "progress", fraction }),
  });
  const { width, height } = page.image;
  const image = { uri: await encodeJpegDataUrl(page.image), width, height };
  return { type: "recognized", page: { ...page, image } };
}

loadEngine().then((engine) => {
  self.onmessage = (event: MessageEvent<ReadRequest>) => {
    handleRequest(engine, event.data).then(postToPage, postError);
  };
  postToPage({ type: "ready" });
}, postError);
