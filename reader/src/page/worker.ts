import type { OcrEngine } from "../recognition/ocr-engine";
import { readPage } from "../recognition/read-page";
import { loadEngine } from "./load-engine";
import type { WorkerMessage, WorkerRequest } from "./worker-protocol";

function postToPage(message: WorkerMessage): void {
  self.postMessage(message);
}

function postError(error: unknown): void {
  postToPage({ type: "error", message: String(error) });
}

function handleRequest(engine: OcrEngine, { photo, language }: WorkerRequest): void {
  const onProgress = (fraction: number): void => postToPage({ type: "progress", fraction });
  try {
    postToPage({ type: "recognized", page: readPage(engine, photo, { language, onProgress }) });
  } catch (error) {
    postError(error);
  }
}

loadEngine().then((engine) => {
  self.onmessage = (event: MessageEvent<WorkerRequest>) => handleRequest(engine, event.data);
  postToPage({ type: "ready" });
}, postError);
