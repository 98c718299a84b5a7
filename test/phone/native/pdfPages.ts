import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import { NativeError } from "../host/bridge";
import { expoModule } from "../host/define";
import { pathOf, writeInto } from "./fileUris";

const requireOwn = (uri: string) => assert(uri.startsWith("file:"), "A lent file can't be opened");

export default expoModule("PdfPages", ({ pdfs, folders }) => ({
  async inspect(uri: string) {
    requireOwn(uri);
    const count = await pdfs.countPages(uri);
    return { isLocked: count === "locked", pageCount: Number(count) || 0 };
  },
  async drawPage(uri: string, index: number, longestSide: number, quality: number) {
    requireOwn(uri);
    assert(quality > 0 && quality <= 1, "Android refuses a quality over 100");
    const { image, words } = await pdfs.drawPage(uri, index, longestSide).catch(() => {
      throw new NativeError("ERR_DAMAGED_PAGE");
    });
    const drawn = writeInto(folders.cache, "jpg", readFileSync(pathOf(image.uri)));
    return { image: { ...image, uri: drawn }, words };
  },
}));
