import { JPEG_QUALITY } from "@packages/domain/attachment/photoSize";
import type { Pdfs } from "@packages/platform/pdfs";
import { Platform } from "react-native";

import { pdfPages } from "../../modules/pdf-pages";

const ANDROID_9 = 28;

/** PDFKit on iOS, and PdfRenderer on Android. */
export function createPdfs(): Pdfs {
  // An older PdfRenderer gives its last error for every later file, until the process ends.
  let isStuck = false;
  return {
    async countPages(uri) {
      const { isLocked, pageCount } = await pdfPages().inspect(uri);
      if (pageCount > 0 && !isLocked) return pageCount;
      if (isStuck) return "needsRestart";
      isStuck = Platform.OS === "android" && Platform.Version < ANDROID_9;
      return isLocked ? "locked" : "damaged";
    },
    drawPage: (uri, index, longestSide) =>
      pdfPages().drawPage(uri, index, longestSide, JPEG_QUALITY),
  };
}
