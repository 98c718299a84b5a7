import { JPEG_QUALITY } from "@packages/domain/attachment/photoSize";
import type { Pdfs } from "@packages/platform/pdfs";

import { pdfPages } from "../../modules/pdf-pages";

/** PDFKit on iOS, and PdfRenderer on Android. */
export const createPdfs = (): Pdfs => ({
  async countPages(uri) {
    const { isLocked, pageCount } = await pdfPages().inspect(uri);
    return isLocked ? "locked" : pageCount || "damaged";
  },
  drawPage: (uri, index, longestSide) => pdfPages().drawPage(uri, index, longestSide, JPEG_QUALITY),
});
