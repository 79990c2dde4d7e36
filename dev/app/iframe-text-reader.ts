// Runs the page of the phone's WebView in a hidden iframe.
import {
  createTextReader,
  type PageConnection,
  type PageListener,
  type TextReader,
} from "@chiosa/reader/client";
import pageAsset from "@chiosa/reader/page.html";
import { Asset } from "expo-asset";

export function createIframeTextReader(): TextReader {
  return createTextReader({ loadPhoto, openPage, saveImage: (jpegDataUrl) => jpegDataUrl });
}

async function loadPhoto(photoUri: string): Promise<string | null> {
  const blob = await (await fetch(photoUri)).blob();
  return new Promise((resolve) => {
    const fileReader = new FileReader();
    fileReader.onloadend = () => resolve(fileReader.result as string | null);
    fileReader.readAsDataURL(blob);
  });
}

function openPage(listener: PageListener): PageConnection {
  const iframe = document.createElement("iframe");
  iframe.hidden = true;
  iframe.src = Asset.fromModule(pageAsset).uri;

  function handleMessage(event: MessageEvent<string>): void {
    if (event.source === iframe.contentWindow) listener.onMessage(event.data);
  }

  window.addEventListener("message", handleMessage);
  document.body.append(iframe);
  return {
    postMessage: (json) => iframe.contentWindow?.postMessage(json),
    close() {
      window.removeEventListener("message", handleMessage);
      iframe.remove();
    },
  };
}
