import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";
import { resetSharedFilesDirectory } from "./cache-directories";
import type { FileSharer } from "./services";

const A4_POINTS = { width: 595, height: 842 };
/** Used on iOS only. Android takes its margins from the page's `@page` rule. */
const MARGIN_POINTS = { top: 45, right: 45, bottom: 45, left: 45 };

export const phoneFileSharer: FileSharer = {
  async sharePdf(fileName, html) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const file = new File(resetSharedFilesDirectory(), fileName);
    await new File(uri).move(file);
    await Sharing.shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
  async shareJson(fileName, writeContent) {
    const file = new File(resetSharedFilesDirectory(), fileName);
    file.create();
    await writeContent((chunk) => file.write(chunk, { append: true }));
    await Sharing.shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
  async readAssetAsBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    if (!asset.localUri) throw new Error(`Asset "${asset.name}" has no localUri after download`);
    return new File(asset.localUri).base64();
  },
};
