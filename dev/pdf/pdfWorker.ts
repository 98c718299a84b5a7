import { JPEG_QUALITY } from "@packages/domain/attachment/photoSize";
import type { Pdfs } from "@packages/platform/pdfs";
import { expose } from "comlink";

import { ENGINE_PATH } from "../recognition/engineFiles";
import { loadPdfium } from "./pdfium";

const bytesAt = async (uri: string) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

const pdfium = bytesAt(`${ENGINE_PATH}/pdfium.wasm`).then(({ buffer }) => loadPdfium(buffer));

expose({
  countPages: async (uri) => (await pdfium).countPages(await bytesAt(uri)),
  async drawPage(uri, index, longestSide) {
    const { pixels, words } = (await pdfium).drawPage(await bytesAt(uri), index, longestSide);
    const { data, width, height } = pixels;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.putImageData(new ImageData(data, width), 0, 0);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
    return { image: { uri: URL.createObjectURL(jpeg), width, height }, words };
  },
} satisfies Pdfs);
