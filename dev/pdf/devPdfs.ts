import type { Pdfs } from "@packages/platform/pdfs";
import { type Remote, wrap } from "comlink";

import { ENGINE_PATH } from "../recognition/engineFiles";

let started: Remote<Pdfs> | undefined;

function worker() {
  started ??= wrap<Pdfs>(new Worker(`${ENGINE_PATH}/pdfWorker.js`, { type: "module" }));
  return started;
}

export const devPdfs: Pdfs = {
  countPages: async (uri) => worker().countPages(uri),
  drawPage: (uri, index, longestSide) => worker().drawPage(uri, index, longestSide),
};
