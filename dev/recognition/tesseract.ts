import type { Language } from "@packages/domain/text/languages";
import { OEM, PSM, createScheduler, createWorker } from "tesseract.js";

import { ENGINE_PATH, TESSERACT_LANGUAGES } from "./engineFiles";
import type { Reading, WordedReading } from "./lineReading";
import { loadOnce } from "./loadOnce";

// A letter has dozens of lines, which can be read side by side.
const WORKERS = 3;
// The Italian data names a file of words that it doesn't come with, which is logged as an error.
const NO_USER_WORDS = "user_words_suffix ";

async function startWorker(language: Language) {
  const worker = await new Promise<Tesseract.Worker>((resolve, reject) => {
    createWorker(
      TESSERACT_LANGUAGES[language],
      OEM.LSTM_ONLY,
      {
        // Without these three paths it calls a CDN.
        workerPath: `${ENGINE_PATH}/worker.min.js`,
        corePath: ENGINE_PATH,
        langPath: ENGINE_PATH,
        workerBlobURL: false,
        cacheMethod: "none",
        // A language that fails to load is reported only here.
        errorHandler: reject,
      },
      NO_USER_WORDS,
    ).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    user_defined_dpi: "300",
    // It prints statistics about an empty line as errors.
    debug_file: "/dev/null",
  });
  return worker;
}

export const loadTesseract = loadOnce(async (language: Language) => {
  const scheduler = createScheduler();
  const starts = Array.from({ length: WORKERS }, () => startWorker(language));
  for (const worker of await Promise.all(starts)) scheduler.addWorker(worker);
  return scheduler;
});

/** A grey PGM file, which unlike a PNG costs nothing to write or to open. */
function asGreyFile({ width, height, data }: ImageData): Blob {
  const greens = new Uint8Array(width * height).map((_, pixel) => data[pixel * 4 + 1] ?? 0);
  return new Blob([`P5 ${width} ${height} 255\n`, greens]);
}

const asReading = ({ text, confidence }: Reading): Reading => ({
  text: text.trim(),
  confidence: confidence / 100,
});

export async function readWithTesseract(
  line: ImageData,
  language: Language,
): Promise<WordedReading> {
  const scheduler = await loadTesseract(language);
  const { data } = await scheduler.addJob("recognize", asGreyFile(line), {}, { blocks: true });
  const words = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((each) => each.words);
  return { ...asReading(data), words: words.map(asReading) };
}
