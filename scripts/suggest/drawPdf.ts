import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { PAGES_MAX } from "@packages/domain/attachment/page";
import { PHOTO_SIDE } from "@packages/domain/attachment/photoSize";

import { loadPdfium } from "../../dev/pdf/pdfium";

const wasm = await readFile(createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm"));
const pdfium = await loadPdfium(new Uint8Array(wasm).buffer);

/** The pixels and words of each page that the app would take, by the browser build's engine. */
export function* drawPdf(file: Uint8Array) {
  const count = pdfium.countPages(file);
  if (count === "locked") throw new Error("the PDF needs a password");
  if (count === "damaged") throw new Error("the file is damaged, or is no PDF");
  for (let index = 0; index < Math.min(count, PAGES_MAX); index++)
    yield pdfium.drawPage(file, index, PHOTO_SIDE);
}
