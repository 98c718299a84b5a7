import { likelyLanguage } from "@packages/domain/attachment/readingLanguage";
import { inReadingOrder } from "@packages/domain/attachment/readingOrder";
import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";

import { loadPaddle } from "./paddle";
import { openPhoto } from "./pixels";
import { readPage } from "./readPage";
import { loadTesseract } from "./tesseract";

/** Without a photo, it only warms the engine up. */
export type EngineRequest = { locale: string; uri?: string };
export type EngineReply = { lines: RecognizedLine[] } | { error: string };

async function recognize({ locale, uri }: EngineRequest): Promise<RecognizedLine[]> {
  const language = likelyLanguage(locale);
  await Promise.all([loadPaddle(), loadTesseract(language)]);
  if (!uri) return [];
  const photo = await openPhoto(uri);
  try {
    return inReadingOrder(await readPage(photo, language), photo);
  } finally {
    photo.close();
  }
}

// A model runs one picture at a time.
let queue = Promise.resolve();

self.onmessage = ({ data, ports: [port] }: MessageEvent<EngineRequest>) => {
  const reply = (message: EngineReply) => port?.postMessage(message);
  queue = queue
    .then(() => recognize(data))
    .then(
      (lines) => reply({ lines }),
      (error) => reply({ error: String(error) }),
    );
};
