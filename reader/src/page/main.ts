// The page's own script relays messages between its host and the worker. It also decodes and encodes
// the images, since in WebKit the worker of a file:// page cannot read a Blob.
import type { PageMessage, ReadRequest } from "../protocol";
import { decodePhoto, encodeJpegDataUrl } from "./image-codec";
import type { WorkerMessage, WorkerRequest } from "./worker-protocol";

function postToHost(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json);
}

function postError(error: unknown): void {
  postToHost({ type: "error", message: String(error) });
}

async function handleRequest({ photoDataUrl, language }: ReadRequest): Promise<void> {
  const photo = await decodePhoto(photoDataUrl);
  if (photo) worker.postMessage({ photo, language } satisfies WorkerRequest, [photo.pixels.buffer]);
  else postToHost({ type: "invalid_image" });
}

async function handleWorkerMessage(message: WorkerMessage): Promise<void> {
  if (message.type !== "recognized") return postToHost(message);
  const { width, height } = message.page.image;
  const image = { uri: await encodeJpegDataUrl(message.page.image), width, height };
  postToHost({ type: "recognized", page: { ...message.page, image } });
}

// A page loaded from file:// cannot start a worker from a path, only from a Blob.
const workerSource = document.getElementById("worker-source")?.textContent ?? "";
const workerBlob = new Blob([workerSource], { type: "text/javascript" });
const worker = new Worker(URL.createObjectURL(workerBlob));
worker.onmessage = (event: MessageEvent<WorkerMessage>) =>
  handleWorkerMessage(event.data).catch(postError);
worker.onerror = (event) => postToHost({ type: "error", message: event.message });

// react-native-webview dispatches on `window` on iOS and on `document` on Android. A capturing
// listener on `window` receives both.
window.addEventListener(
  "message",
  (event: MessageEvent<string>) =>
    void handleRequest(JSON.parse(event.data) as ReadRequest).catch(postError),
  { capture: true },
);
