import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { inReadingOrder } from "@packages/domain/attachment/readingOrder";
import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";

import type { EngineReading } from "../../dev/recognition/readPhotoFile";
import type { BrowserEngine } from "./browserEngine";

/** Reads picture files. With a `cache` folder, the engine sees each picture only once. */
export function createPhotoReader(cache?: string) {
  let engine: BrowserEngine | undefined;

  async function recognize(picture: Buffer, locale: string) {
    // Texts and cached pictures need no browser.
    engine ??= await (await import("./browserEngine")).openBrowserEngine();
    return engine.read(picture, locale);
  }

  async function recognizeOnce(
    picture: Buffer,
    locale: string,
  ): Promise<EngineReading | "notAnImage"> {
    if (!cache) return recognize(picture, locale);
    const file = join(
      cache,
      `${createHash("sha256").update(picture).digest("hex")}-${locale}.json`,
    );
    if (existsSync(file)) return JSON.parse(await readFile(file, "utf8"));
    const reading = await recognize(picture, locale);
    await mkdir(cache, { recursive: true });
    await writeFile(file, JSON.stringify(reading));
    return reading;
  }

  return {
    async read(path: string, locale: string): Promise<RecognizedLine[]> {
      const reading = await recognizeOnce(await readFile(path), locale);
      if (reading === "notAnImage") throw new Error(`${path} is not an image`);
      return inReadingOrder(reading.found, reading.size);
    },
    close: async () => engine?.close(),
  };
}
