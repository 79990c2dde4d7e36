import type { PageMessage, ReadRequest } from "../protocol";

/** The page reports progress after every line, so this long a silence means that it hangs. */
export const INACTIVITY_TIMEOUT_MS = 60_000;

export type PageListener = {
  onMessage: (json: string) => void;
  /** The page did not load, or its process died. */
  onError: (error: Error) => void;
};

export type PageConnection = { postMessage: (json: string) => void; close: () => void };

/** Loads the reader's page in a WebView or an iframe. */
export type OpenPage = (listener: PageListener) => PageConnection;

export type SessionResult =
  Extract<PageMessage, { type: "recognized" | "invalid_image" }> | { type: "cancelled" };

export type SessionOptions = {
  openPage: OpenPage;
  request: ReadRequest;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
};

/** Opens the page for one `request` and closes it afterwards, which frees all of its memory. */
export function runPageSession(options: SessionOptions): Promise<SessionResult> {
  const { openPage, request, signal, onProgress } = options;
  if (signal.aborted) return Promise.resolve({ type: "cancelled" });

  return new Promise((resolve, reject) => {
    let isOpen = true;
    let timeout = startTimeout();
    const connection = openPage({ onMessage: handleMessage, onError: endSession });
    signal.addEventListener("abort", () => endSession({ type: "cancelled" }));

    function startTimeout(): ReturnType<typeof setTimeout> {
      const message = `The reader page sent no message for ${INACTIVITY_TIMEOUT_MS} ms.`;
      return setTimeout(() => endSession(new Error(message)), INACTIVITY_TIMEOUT_MS);
    }

    function handleMessage(json: string): void {
      if (!isOpen) return;
      clearTimeout(timeout);
      timeout = startTimeout();

      const message = JSON.parse(json) as PageMessage;
      if (message.type === "ready") connection.postMessage(JSON.stringify(request));
      else if (message.type === "progress") onProgress(message.fraction);
      else if (message.type === "error") endSession(new Error(message.message));
      else endSession(message);
    }

    function endSession(outcome: SessionResult | Error): void {
      if (!isOpen) return;
      isOpen = false;
      clearTimeout(timeout);
      connection.close();
      if (outcome instanceof Error) reject(outcome);
      else resolve(outcome);
    }
  });
}
