// The part of tesseract.js-core that the reader uses. The package ships no type declarations.

export type TessBaseApi = {
  /** Returns 0 on success. */
  Init: (dataPath: string | null, modelName: string, engineMode: number) => number;
  SetVariable: (name: string, value: string) => boolean;
  /** Loads the image at /input. Returns 0 on success. */
  SetImageFile: (exifOrientation: number, angle: number) => number;
  Recognize: (monitor: null) => number;
  GetTSVText: (pageIndex: number) => string;
};

export type TesseractCore = {
  FS: { writeFile: (path: string, bytes: Uint8Array) => void };
  TessBaseAPI: new () => TessBaseApi;
};

export type CreateTesseractCore = (options: { wasmBinary: Uint8Array }) => Promise<TesseractCore>;
