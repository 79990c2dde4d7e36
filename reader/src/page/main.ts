// The page's own script only relays messages between its host and the worker.
import type { PageMessage } from "../protocol";

function postToHost(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json);
}

// A page loaded from file:// cannot start a worker from a path, only from a Blob.
const workerSource = document.getElementById("worker-source")?.textContent ?? "";
const workerBlob = new Blob([workerSource], { type: "text/javascript" });
const worker = new Worker(URL.createObjectURL(workerBlob));
worker.onmessage = (event: MessageEvent<PageMessage>) => postToHost(event.data);
worker.onerror = (event) => postToHost({ type: "error", message: event.message });

// react-native-webview dispatches on `window` on iOS and on `document` on Android. A capturing
// listener on `window` receives both.
window.addEventListener(
  "message",
  (event: MessageEvent<string>) => worker.postMessage(JSON.parse(event.data)),
  { capture: true },
);
