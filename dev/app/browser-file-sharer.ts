import { Asset } from "expo-asset";
import type { FileSharer } from "@/lib/services/services";

const PRINT_FRAME_ID = "print-frame";

/** In a browser the print dialog and a download stand in for the share sheet. */
export const browserFileSharer: FileSharer = {
  async sharePdf(fileName, html) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement("iframe"), {
      id: PRINT_FRAME_ID,
      title: fileName,
      srcdoc: html,
    });
    frame.style.cssText = "position: fixed; visibility: hidden";
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },
  async shareJson(fileName, writeContent) {
    const chunks: string[] = [];
    await writeContent((chunk) => chunks.push(chunk));
    const href = URL.createObjectURL(new Blob(chunks, { type: "application/json" }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  async readAssetAsBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return btoa(Array.from(await response.bytes(), (byte) => String.fromCharCode(byte)).join(""));
  },
};
