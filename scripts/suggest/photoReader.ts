import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { inReadingOrder } from "@packages/domain/attachment/readingOrder";
import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";
import { PNG } from "pngjs";

import type { Pixels } from "../../dev/pdf/pdfium";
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

  async function linesOf(name: string, picture: Buffer, locale: string): Promise<RecognizedLine[]> {
    const reading = await recognizeOnce(picture, locale);
    if (reading === "notAnImage") throw new Error(`${name} is not an image`);
    return inReadingOrder(reading.found, reading.size);
  }

  return {
    read: async (path: string, locale: string) => linesOf(path, await readFile(path), locale),
    readPixels({ data, ...size }: Pixels, locale: string) {
      const png = new PNG(size);
      png.data.set(data);
      return linesOf("a page", PNG.sync.write(png), locale);
    },
    close: async () => engine?.close(),
  };
}
