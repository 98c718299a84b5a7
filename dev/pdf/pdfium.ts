import { init } from "@embedpdf/pdfium";
import type { Size } from "@packages/domain/attachment/photoSize";
import { type PdfWord, joined } from "@packages/domain/pdf/pdfWord";

// From PDFium's headers.
const PASSWORD_ERROR = 4;
const WITH_ANNOTATIONS = 0x01;
const AS_RGBA = 0x10;
const FORM_FIELD = 20;
const HYPHEN_AT_LINE_END = "\u0002";
const EMPTY_STRING_BYTES = 2;
const WHITE = 0xffffffff;

export type Pixels = Size & { data: Uint8ClampedArray<ArrayBuffer> };

/** The engine of Android's PdfRenderer, as WebAssembly. It runs in a browser and in Node. */
export async function loadPdfium(wasmBinary: ArrayBuffer) {
  const lib = await init({ wasmBinary });
  const { pdfium: memory } = lib;
  const { malloc, free } = memory.wasmExports;
  lib.PDFiumExt_Init();
  // Where calls leave their results.
  const out = malloc(32);

  function withDocument<Result>(file: Uint8Array, use: (document: number) => Result): Result {
    const address = malloc(file.length);
    memory.HEAPU8.set(file, address);
    const document = lib.FPDF_LoadMemDocument(address, file.length, "");
    try {
      return use(document);
    } finally {
      lib.FPDF_CloseDocument(document);
      free(address);
    }
  }

  function pixelsOf(page: number, { width, height }: Size): Pixels {
    const bitmap = lib.FPDFBitmap_Create(width, height, 1);
    lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    lib.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | AS_RGBA);
    const start = lib.FPDFBitmap_GetBuffer(bitmap);
    const data = new Uint8ClampedArray(memory.HEAPU8.subarray(start, start + 4 * width * height));
    lib.FPDFBitmap_Destroy(bitmap);
    return { data, width, height };
  }

  function isFilledIn(page: number, index: number): boolean {
    const annotation = lib.FPDFPage_GetAnnot(page, index);
    const has = (key: string) =>
      lib.FPDFAnnot_GetStringValue(annotation, key, 0, 0) > EMPTY_STRING_BYTES;
    // A tick box has a value too, and a state.
    const isText = lib.FPDFAnnot_GetSubtype(annotation) === FORM_FIELD && has("V") && !has("AS");
    lib.FPDFPage_CloseAnnot(annotation);
    return isText;
  }

  function wordsOf(page: number, { width, height }: Size): PdfWord[] {
    for (let index = 0; index < lib.FPDFPage_GetAnnotCount(page); index++)
      if (isFilledIn(page, index)) return [];

    function inPixels(x = 0, y = 0) {
      lib.FPDF_PageToDevice(page, 0, 0, width, height, 0, x, y, out, out + 4);
      return { x: memory.getValue(out, "i32"), y: memory.getValue(out + 4, "i32") };
    }
    const layer = lib.FPDFText_LoadPage(page);
    const words: PdfWord[][] = [[]];
    for (let index = 0; index < lib.FPDFText_CountChars(layer); index++) {
      const letter = String.fromCodePoint(lib.FPDFText_GetUnicode(layer, index));
      if (letter.trim()) {
        lib.FPDFText_GetLooseCharBox(layer, index, out);
        const [left, top, right, bottom] = memory.HEAPF32.slice(out / 4, out / 4 + 4);
        const [a, b] = [inPixels(left, top), inPixels(right, bottom)];
        words.at(-1)?.push({
          text: letter.replace(HYPHEN_AT_LINE_END, "-"),
          left: Math.min(a.x, b.x),
          top: Math.min(a.y, b.y),
          right: Math.max(a.x, b.x),
          bottom: Math.max(a.y, b.y),
        });
      }
      if (!letter.trim() || letter === HYPHEN_AT_LINE_END) words.push([]);
    }
    lib.FPDFText_ClosePage(layer);
    return words.filter((letters) => letters.length > 0).map((letters) => joined(letters, ""));
  }

  return {
    countPages: (file: Uint8Array) =>
      withDocument(file, (document) => {
        if (document) return lib.FPDF_GetPageCount(document) || ("damaged" as const);
        return lib.FPDF_GetLastError() === PASSWORD_ERROR ? "locked" : "damaged";
      }),
    drawPage: (file: Uint8Array, index: number, longestSide: number) =>
      withDocument(file, (document) => {
        const page = lib.FPDF_LoadPage(document, index);
        if (!page) throw new Error(`Page ${index + 1} is damaged`);
        const [width, height] = [lib.FPDF_GetPageWidthF(page), lib.FPDF_GetPageHeightF(page)];
        const scale = longestSide / Math.max(width, height);
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        const drawn = { pixels: pixelsOf(page, size), words: wordsOf(page, size) };
        lib.FPDF_ClosePage(page);
        return drawn;
      }),
  };
}
