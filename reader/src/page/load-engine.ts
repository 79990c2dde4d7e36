import latinModel from "@tesseract.js-data/lat/4.0.0_best_int/lat.traineddata.gz";
import createRelaxedSimdCore from "tesseract.js-core/tesseract-core-relaxedsimd-lstm.js";
import relaxedSimdBinary from "tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm";
import createSimdCore from "tesseract.js-core/tesseract-core-simd-lstm.js";
import simdBinary from "tesseract.js-core/tesseract-core-simd-lstm.wasm";
import { relaxedSimd as supportsRelaxedSimd } from "wasm-feature-detect";
import greekModel from "../../assets/grc.traineddata";
import { createOcrEngine, type OcrEngine } from "../recognition/ocr-engine";

/** Starts the fastest build of Tesseract that this browser runs, with both models. */
export async function loadEngine(): Promise<OcrEngine> {
  const [createCore, binary] = (await supportsRelaxedSimd())
    ? [createRelaxedSimdCore, relaxedSimdBinary]
    : [createSimdCore, simdBinary];
  const [core, la, grc] = await Promise.all([
    decompress(binary).then((wasmBinary) => createCore({ wasmBinary })),
    decompress(latinModel),
    decompress(greekModel),
  ]);
  return createOcrEngine(core, { la, grc });
}

async function decompress(gzipDataUrl: string): Promise<Uint8Array> {
  const { body } = await fetch(gzipDataUrl);
  const stream = body?.pipeThrough(new DecompressionStream("gzip"));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}
