import { createRequire } from "node:module";
import { pathToFileURL } from "node:url";
import type { RecognizedPage } from "@chiosa/contract";
import { joinLines, type Language } from "@chiosa/grammar";
import type { PageMessage, ReadRequest } from "@chiosa/reader/protocol";
import type { Browser } from "playwright-core";

const PAGE_PATH = createRequire(import.meta.url).resolve("@chiosa/reader/page.html");

export type ReaderPage = {
  /** Resolves to every message that the page sends about the photo; the last is the outcome. */
  readPhoto: (bytes: Buffer, language?: Language) => Promise<PageMessage[]>;
};

/** Loads the reader's page as the phone's WebView does: from file://, with the network off. */
export async function openReaderPage(browser: Browser): Promise<ReaderPage> {
  const page = await browser.newPage({ offline: true });
  let onMessage: (message: PageMessage) => void;

  function collectMessages(): Promise<PageMessage[]> {
    const messages: PageMessage[] = [];
    return new Promise((resolve) => {
      onMessage = (message) => {
        messages.push(message);
        if (message.type !== "progress") resolve(messages);
      };
    });
  }

  await page.exposeFunction("postToHost", (json: string) =>
    onMessage(JSON.parse(json) as PageMessage),
  );
  await page.addInitScript(
    "window.ReactNativeWebView = { postMessage: (json) => postToHost(json) }",
  );
  const [[firstMessage]] = await Promise.all([
    collectMessages(),
    page.goto(pathToFileURL(PAGE_PATH).href),
  ]);
  if (firstMessage?.type !== "ready")
    throw new Error(`The reader page did not start: ${JSON.stringify(firstMessage)}`);

  return {
    async readPhoto(bytes, language) {
      const request: ReadRequest = {
        photoDataUrl: `data:;base64,${bytes.toString("base64")}`,
        language,
      };
      const messages = collectMessages();
      // This is how react-native-webview delivers a message on Android.
      await page.evaluate(
        (data) => document.dispatchEvent(new MessageEvent("message", { data })),
        JSON.stringify(request),
      );
      return messages;
    },
  };
}

export function getPassageText({ lines }: RecognizedPage): string {
  const passageLines = lines.filter(({ role }) => role === "passage");
  return joinLines(passageLines.map(({ words }) => words.map(({ text }) => text).join(" ")));
}
