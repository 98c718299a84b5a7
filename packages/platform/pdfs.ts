import type { PdfWord } from "@packages/domain/pdf/pdfWord";

import type { ImageFile } from "./photos";

export type DrawnPage = {
  /** A temporary JPEG, on white. */
  image: ImageFile;
  /**
   * The text layer, in the file's own order. It is empty where the system gives none, and for a page
   * with filled-in form fields, whose values it would lack.
   */
  words: PdfWord[];
};

/** Reads PDFs on the device. */
export type Pdfs = {
  /**
   * A file that only forbids copying or printing is not "locked". With "needsRestart" the fault is
   * the system's, and nothing is known about the file.
   */
  countPages(uri: string): Promise<number | "locked" | "damaged" | "needsRestart">;
  /** `index` counts from 0. Rejects when the page can't be drawn. */
  drawPage(uri: string, index: number, longestSide: number): Promise<DrawnPage>;
};
