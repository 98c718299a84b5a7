import type { Pdfs } from "@packages/platform/pdfs";

import { workerOnDemand } from "../recognition/workerOnDemand";

const inWorker = workerOnDemand<Pdfs>("pdfWorker.js");

export const devPdfs: Pdfs = {
  countPages: (uri) => inWorker(async (pdfs) => pdfs.countPages(uri)),
  drawPage: (...page) => inWorker((pdfs) => pdfs.drawPage(...page)),
};
