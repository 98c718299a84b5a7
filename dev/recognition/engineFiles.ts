import { byLanguage } from "@packages/domain/text/languages";

import manifest from "../package.json" with { type: "json" };

/** Where the page finds the worker, its WebAssembly and its models. */
export const ENGINE_PATH = "/recognition";

export const PADDLE_FILES = {
  detector: "ch_PP-OCRv4_det_infer.onnx",
  reader: "ch_PP-OCRv4_rec_infer.onnx",
  alphabet: "ppocr_keys_v1.txt",
};

/** A language whose data isn't installed is read with the English data. */
export const TESSERACT_LANGUAGES = byLanguage(({ threeLetters }) =>
  `@tesseract.js-data/${threeLetters}` in manifest.dependencies ? threeLetters : "eng",
);
