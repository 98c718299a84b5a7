import type { ReadingLanguage } from "@packages/domain/attachment/readingLanguage";
import { OEM, PSM, createWorker } from "tesseract.js";

import { ENGINE_PATH, TESSERACT_LANGUAGES } from "./engineFiles";
import { loadOnce } from "./loadOnce";

export const loadTesseract = loadOnce(async (language: ReadingLanguage) => {
  const worker = await new Promise<Tesseract.Worker>((resolve, reject) => {
    createWorker(TESSERACT_LANGUAGES[language], OEM.LSTM_ONLY, {
      // Without these three paths it calls a CDN.
      workerPath: `${ENGINE_PATH}/worker.min.js`,
      corePath: ENGINE_PATH,
      langPath: ENGINE_PATH,
      workerBlobURL: false,
      cacheMethod: "none",
      // A language that fails to load is reported only here.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE, user_defined_dpi: "300" });
  return worker;
});

/** A grey PGM file, which unlike a PNG costs nothing to write or to open. */
function asGreyFile({ width, height, data }: ImageData): Blob {
  const greens = new Uint8Array(width * height).map((_, pixel) => data[pixel * 4 + 1] ?? 0);
  return new Blob([`P5 ${width} ${height} 255\n`, greens]);
}

export async function readWithTesseract(line: ImageData, language: ReadingLanguage) {
  const { data } = await (await loadTesseract(language)).recognize(asGreyFile(line));
  return { text: data.text.trim(), confidence: data.confidence / 100 };
}
