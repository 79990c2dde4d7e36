import type { Language } from "@chiosa/grammar";
import type { GrayImage } from "../image/gray-image";
import type { TessBaseApi, TesseractCore } from "./tesseract-core";

const LSTM_ENGINE_MODE = 1;
const RAW_LINE_SEGMENTATION_MODE = "13";
const TSV_WORD_LEVEL = 5;

/** `confidence` runs from 0 to 100. */
export type OcrWord = { text: string; confidence: number };

export type OcrEngine = {
  /** `image` holds one horizontal line of text. */
  recognize: (image: GrayImage, model: Language) => OcrWord[];
};

export function createOcrEngine(
  core: TesseractCore,
  models: Record<Language, Uint8Array>,
): OcrEngine {
  const apis = { la: createApi(core, "lat", models.la), grc: createApi(core, "grc", models.grc) };
  return {
    recognize(image, model) {
      const api = apis[model];
      core.FS.writeFile("/input", encodePgm(image));
      if (api.SetImageFile(1, 0) !== 0) throw new Error("Tesseract cannot load the image.");
      api.Recognize(null);
      return parseWords(api.GetTSVText(0));
    },
  };
}

function createApi(core: TesseractCore, modelName: string, modelBytes: Uint8Array): TessBaseApi {
  core.FS.writeFile(`${modelName}.traineddata`, modelBytes);
  const api = new core.TessBaseAPI();
  if (api.Init(null, modelName, LSTM_ENGINE_MODE) !== 0) {
    throw new Error(`Tesseract cannot load the model "${modelName}".`);
  }
  api.SetVariable("tessedit_pageseg_mode", RAW_LINE_SEGMENTATION_MODE);
  api.SetVariable("tessedit_do_invert", "0");
  api.SetVariable("user_defined_dpi", "300");
  return api;
}

function encodePgm({ width, height, pixels }: GrayImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const bytes = new Uint8Array(header.length + pixels.length);
  bytes.set(header);
  bytes.set(pixels, header.length);
  return bytes;
}

function parseWords(tsv: string): OcrWord[] {
  return tsv.split("\n").flatMap((row) => {
    const cells = row.split("\t");
    const text = cells.at(-1)?.trim().normalize("NFC");
    const isWord = Number(cells[0]) === TSV_WORD_LEVEL;
    return isWord && text ? [{ text, confidence: Number(cells.at(-2)) }] : [];
  });
}
