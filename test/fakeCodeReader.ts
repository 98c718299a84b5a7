import { readFile } from "node:fs/promises";

import type { CodeReader } from "@packages/platform/codeReader";

/** A line of a pretend photo that stands for a QR code, and is no text. */
export const qrCode = (text: string) => `QR ${JSON.stringify(text)}`;
export const isQrCode = (line: string) => line.startsWith('QR "');

export const createFakeCodeReader = (): CodeReader => ({
  read: async (uri) =>
    (await readFile(new URL(uri), "utf8"))
      .split("\n")
      .filter(isQrCode)
      .map((line) => JSON.parse(line.slice("QR ".length))),
});
