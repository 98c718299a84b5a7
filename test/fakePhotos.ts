import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import type { Photos } from "@packages/platform/photos";
import type { Recognizer } from "@packages/platform/recognizer";

import { isQrCode } from "./fakeCodeReader";

// In Node a "photo" is a text file: this mark, then the words that it shows.
const MARK = "PHOTO\n";

export function createFakePhotos(
  folder: string,
): Photos & { shoot(words: string): Promise<string> } {
  const write = async (content: string) => {
    const path = join(folder, `${randomUUID()}.jpg`);
    await writeFile(path, content);
    return pathToFileURL(path).href;
  };
  return {
    shoot: (words) => write(MARK + words),
    pickFromGallery: async () => "cancelled",
    async shrink(uri, longestSide) {
      const content = await readFile(new URL(uri), "utf8");
      if (!content.startsWith(MARK)) return "notAnImage";
      return { uri: await write(content), width: longestSide * 0.75, height: longestSide };
    },
  };
}

export const createFakeRecognizer = (): Recognizer => ({
  warmUp: async () => {},
  async recognize({ uri }) {
    const lines = (await readFile(new URL(uri), "utf8"))
      .slice(MARK.length)
      .split("\n")
      .filter((line) => line && !isQrCode(line));
    const height = 1 / lines.length;
    return lines.map((text, row) => ({
      text,
      box: { x: 0.1, y: row * height, width: 0.8, height: height * 0.8 },
    }));
  },
});
