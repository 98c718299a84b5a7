import type { Piece } from "@packages/domain/attachment/readInPieces";
import type { FoundText } from "@packages/domain/attachment/readingOrder";
import { likelyLanguage } from "@packages/domain/text/languages";
import { expose } from "comlink";

import { loadPaddle } from "./paddle";
import { openPhoto } from "./pixels";
import { readPage } from "./readPage";
import { loadTesseract } from "./tesseract";

/** Without a photo, it only warms the engine up. */
export type EngineRequest = { locale: string; uri?: string; piece?: Piece };
export type Engine = typeof recognize;

async function recognize(
  { locale, uri, piece }: EngineRequest,
  onProgress: (share: number) => void,
): Promise<FoundText[]> {
  const language = likelyLanguage(locale);
  await Promise.all([loadPaddle(), loadTesseract(language)]);
  if (!uri) return [];
  const photo = await openPhoto(uri, piece);
  try {
    return await readPage(photo, language, onProgress);
  } finally {
    photo.close();
  }
}

// A model runs one picture at a time.
expose((...job: Parameters<Engine>) =>
  navigator.locks.request("recognition", () => recognize(...job)),
);
