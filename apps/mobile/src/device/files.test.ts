import { isDiskFull } from "@packages/core/lib/refusal";
import { Paths } from "expo-file-system";
import { expect, it, vi } from "vitest";

import { createFiles } from "./files";

vi.mock("expo", () => ({}));
vi.mock("expo-file-system", () => ({
  Paths: {},
  FileMode: {},
  File: class {
    parentDirectory = { create() {} };
    create() {}
    open = () => ({
      writeBytes() {
        throw new Error("Die Datei konnte nicht gesichert werden.");
      },
    });
  },
}));

it.each([
  [4096, true],
  [5e9, false],
])(
  "a failed write with %d bytes free is a full disk, in any language: %s",
  async (free, isFull) => {
    Object.assign(Paths, { availableDiskSpace: free });
    const writer = await createFiles().openWriter("media/memo.wav");
    expect(await writer.write(new Uint8Array(9)).catch(isDiskFull)).toBe(isFull);
  },
);
