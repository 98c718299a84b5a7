import { PAGES_MAX } from "@packages/domain/attachment/page";
import { PHOTO_SIDE } from "@packages/domain/attachment/photoSize";
import { PDF_MAX_MB } from "@packages/domain/pdf/pdfFile";
import { readPdfPage } from "@packages/domain/pdf/readPdfPage";
import { asPdfName } from "@packages/domain/send/fileName";
import type { ReceivedFile } from "@packages/platform/files";

import { isDiskFull, refusal } from "../../lib/refusal";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";
import { isStorageLow } from "../media/storePhoto";
import type { PageImage } from "../page/pageImage";

export type PdfProgress = { done: number; total: number };

type Options = {
  /** How many pages there is room for. */
  limit?: number;
  signal?: AbortSignal;
  onProgress?(progress: PdfProgress): void;
};

/** A page without a usable text layer brings no lines, and is then read like a photo. */
export async function drawPdfPage({ ports }: Core, uri: string, index: number): Promise<PageImage> {
  const { image, words } = await ports.pdfs.drawPage(uri, index, PHOTO_SIDE).catch((error) => {
    throw isDiskFull(error) ? error : refusal("pdf.damaged");
  });
  const context = { now: currentMoment(ports.clock), locale: ports.region().tag };
  const recognize = () => ports.recognizer.recognize(image, context.locale);
  const ocrLines = await readPdfPage({ index, words, size: image, recognize }, context);
  return { uri: image.uri, ocrLines };
}

async function countPages(core: Core, { uri, size }: ReceivedFile): Promise<number> {
  if (size > PDF_MAX_MB * 1024 * 1024) throw refusal("pdf.tooLarge", { max: PDF_MAX_MB });
  if (await isStorageLow(core)) throw refusal("capture.storageLow");
  const count = await core.ports.pdfs.countPages(uri);
  if (typeof count === "string") throw refusal(`pdf.${count}`);
  return count;
}

/**
 * Takes the file over, and makes pages of it that keep it as their original. `pageCount` is the
 * file's own. It gives no pages when it is cancelled.
 */
export async function readPdf(
  core: Core,
  file: ReceivedFile,
  { limit = PAGES_MAX, signal, onProgress }: Options = {},
): Promise<{ images: PageImage[]; pageCount: number }> {
  const { files } = core.ports;
  const drawn: PageImage[] = [];
  const discardAll = () => Promise.all([file, ...drawn].map(({ uri }) => files.discard(uri)));
  try {
    const pageCount = await countPages(core, file);
    const total = Math.min(pageCount, limit);
    while (drawn.length < total && !signal?.aborted) {
      onProgress?.({ done: drawn.length, total });
      drawn.push(await drawPdfPage(core, file.uri, drawn.length));
    }
    if (signal?.aborted) {
      await discardAll();
      return { images: [], pageCount };
    }
    // Another app chose the name, and it becomes a file's name again when the original is shared.
    const originalName = `${asPdfName(file.name)}.pdf`;
    const original = { originalPath: core.media.newPath("pdf"), originalName };
    await files.adopt(file.uri, original.originalPath);
    return { images: drawn.map((image) => ({ ...image, ...original })), pageCount };
  } catch (error) {
    await discardAll();
    throw error;
  }
}
