import { createRef, useSyncExternalStore, type ReactNode } from "react";
import type { WebView } from "react-native-webview";
import type { PageConnection, PageListener } from "../client/page-session";
import { createTextReader, type TextReader } from "../client/text-reader";
import { loadPhoto, saveImage } from "./photo-files";
import { ReaderWebView } from "./reader-web-view";

type WebViewTextReader = {
  textReader: TextReader;
  /** Render once, anywhere in the app. It mounts a WebView only while a photo is being read. */
  TextReaderHost: () => ReactNode;
};

export function createWebViewTextReader(): WebViewTextReader {
  const subscribers = new Set<() => void>();
  let webViews: ReactNode[] = [];
  let nextKey = 0;

  function subscribe(subscriber: () => void): () => void {
    subscribers.add(subscriber);
    return () => subscribers.delete(subscriber);
  }

  function setWebViews(nextWebViews: ReactNode[]): void {
    webViews = nextWebViews;
    subscribers.forEach((notify) => notify());
  }

  function openPage(listener: PageListener): PageConnection {
    const ref = createRef<WebView>();
    const webView = <ReaderWebView key={nextKey++} ref={ref} listener={listener} />;
    setWebViews([...webViews, webView]);
    return {
      postMessage: (json) => ref.current?.postMessage(json),
      close: () => setWebViews(webViews.filter((other) => other !== webView)),
    };
  }

  function TextReaderHost(): ReactNode {
    return useSyncExternalStore(subscribe, () => webViews);
  }

  return { textReader: createTextReader({ loadPhoto, openPage, saveImage }), TextReaderHost };
}
