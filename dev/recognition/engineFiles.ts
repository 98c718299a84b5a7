import { byLanguage } from "@packages/domain/text/languages";

/** Where the page finds the worker, its WebAssembly and its models. */
export const ENGINE_PATH = "/recognition";

export const PADDLE_FILES = {
  detector: "ch_PP-OCRv4_det_infer.onnx",
  reader: "ch_PP-OCRv4_rec_infer.onnx",
  alphabet: "ppocr_keys_v1.txt",
};

export const TESSERACT_LANGUAGES = byLanguage(({ threeLetters }) => threeLetters);
