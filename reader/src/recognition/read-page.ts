import type { RecognizedLine, RecognizedPage } from "@chiosa/contract";
import type { Language } from "@chiosa/grammar";
import type { GrayImage } from "../image/gray-image";
import { flattenLighting } from "../image/lighting";
import { getSum } from "../statistics";
import type { OcrEngine, OcrWord } from "./ocr-engine";

type ReadOptions = { language?: Language; onProgress: (fraction: number) => void };
export type PageReading = Omit<RecognizedPage, "image"> & { image: GrayImage };

export function readPage(engine: OcrEngine, photo: GrayImage, options: ReadOptions): PageReading {
  const image = flattenLighting(photo);
  options.onProgress(0.1);
  const la = engine.recognize(image, "la");
  options.onProgress(0.6);
  const grc = engine.recognize(image, "grc");
  options.onProgress(1);
  const getScore = (words: OcrWord[]): number =>
    getSum(words.map((word) => word.confidence * word.width));
  const language = options.language ?? (getScore(la) >= getScore(grc) ? "la" : "grc");
  const words = { la, grc }[language];
  const lineIds = [...new Set(words.map((word) => word.lineId))];
  const lines = lineIds.map((lineId) => createLine(words.filter((word) => word.lineId === lineId)));
  return { image, language, lines, title: "", author: "", isBlurred: false };
}

function createLine(words: OcrWord[]): RecognizedLine {
  const left = Math.min(...words.map((word) => word.left));
  const top = Math.min(...words.map((word) => word.top));
  const width = Math.max(...words.map((word) => word.left + word.width)) - left;
  const height = Math.max(...words.map((word) => word.top + word.height)) - top;
  return {
    role: "passage",
    box: { left, top, width, height },
    words: words.map(({ text, confidence, lineId, ...box }) => ({
      text,
      box,
      isDoubtful: confidence < 70,
    })),
  };
}
