import { describeFailure } from "@packages/core/lib/refusal";
import type { Core } from "@packages/core/services/core";
import type { PageImage } from "@packages/core/services/page/pageImage";
import { readPdf } from "@packages/core/services/pdf/readPdf";
import { PAGES_MAX } from "@packages/domain/attachment/page";
import { i18n } from "@packages/i18n/translate";
import type { ReceivedFile } from "@packages/platform/files";
import { createStore } from "zustand";

import { logUnexpected } from "../../state/failures";
import { closeSheet, openSheet } from "../../state/sheets";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { type FileProgress, PdfProgressSheet } from "./PdfProgressSheet";

/** In a sheet, because a toast would be gone before the person has come over from the other app. */
const tell = (title: string, { name }: ReceivedFile, body: string) =>
  new Promise<void>((resolve) =>
    openSheet(
      <Sheet title={title} subject={name}>
        <Text tone="muted">{body}</Text>
        <Button label={i18n.t("pdf.ok")} onPress={closeSheet} />
      </Sheet>,
      resolve,
    ),
  );

/**
 * The pages of each PDF, read behind a sheet that shows how far it is. One that can't be read is
 * explained, and has no pages. After Cancel none has.
 */
export async function openPdfs(core: Core, files: ReceivedFile[], limit?: number) {
  const { t } = i18n;
  const job = new AbortController();
  const { signal } = job;
  const progress = createStore<FileProgress>(() => ({ name: "", done: 0, total: 0 }));
  function end() {
    if (!signal.aborted) closeSheet();
    job.abort();
  }

  async function pagesOf(file: ReceivedFile): Promise<PageImage[]> {
    progress.setState({ name: file.name, done: 0, total: 0 });
    try {
      const options = { limit, signal, onProgress: progress.setState };
      const { images, pageCount: total } = await readPdf(core, file, options);
      const count = images.length;
      if (count > 0 && count < total)
        await tell(t("pdf.cutTitle"), file, t("pdf.cut", { count, total, max: PAGES_MAX }));
      return images;
    } catch (error) {
      logUnexpected(error);
      if (!signal.aborted) await tell(t("pdf.failed"), file, describeFailure(error, t));
      return [];
    }
  }

  openSheet(<PdfProgressSheet progress={progress} onCancel={end} />, () => job.abort());
  const letters: PageImage[][] = [];
  for (const file of files) letters.push(await pagesOf(file));
  if (!signal.aborted) {
    end();
    return letters;
  }
  for (const { uri } of letters.flat()) await core.ports.files.discard(uri);
  return [];
}
