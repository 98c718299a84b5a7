import { textOfLines } from "@packages/domain/attachment/recognizedLine";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { suggestTask } from "@packages/domain/suggestion/suggestTask";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import type { Translator } from "@packages/i18n/translator";

import { ensurePrivateList } from "../../commands/list/createList";
import { giveUpFoundFiles } from "../../commands/rescue/foundCommands";
import { createTask } from "../../commands/task/createTasks";
import { isRefusal } from "../../lib/refusal";
import { readFoundMedia } from "../../queries/rescue/foundMedia";
import { readTranslator } from "../../queries/settings/translator";
import { recordings } from "../../rows/memo/memoTables";
import { forgetFoundFiles, giveUpFiles } from "../../rows/sweep/sweepRows";
import { currentMoment } from "../../store/store";
import { type OnProgress, trackProgress } from "../backup/progress";
import type { Core } from "../core";
import { readPhoto } from "../media/readPhoto";
import { requirePhotoUri, storePhoto } from "../media/storePhoto";
import type { PageImage } from "../page/pageImage";
import { drawPdfPage } from "../pdf/readPdf";

/** It gets no date: nothing says whether the task was done long ago. */
async function draftFromPhoto(
  core: Core,
  { uri, ocrLines, ...original }: PageImage,
  { t, region }: Translator,
): Promise<TaskDraft> {
  const photo = await storePhoto(core, uri);
  // The task is whole without its text.
  const lines = ocrLines ?? (await readPhoto(core, photo).catch(() => undefined));
  const text = textOfLines(lines ?? []);
  const context = { now: currentMoment(core.ports.clock), locale: region.tag };
  return {
    title: suggestTask({ text, lines }, context).title?.text ?? t("rescue.untitled"),
    attachments: [{ kind: "photo", ...photo, ...original, ocrLines: lines, ocrText: text || null }],
  };
}

/**
 * Gives each found photo, PDF and memo a task, in a list of their own, whose id it gives. Each is
 * saved by itself, so the work can stop and go on later. A damaged file stays among the found.
 */
export async function rescueFoundMedia(core: Core, onProgress?: OnProgress): Promise<string> {
  const { store, ports } = core;
  const translator = await store.read((db) => readTranslator(db, ports.region()));
  const { photos, pdfs, memos } = await store.read(readFoundMedia);
  const listId = await store.write(async (tx) => {
    const name = translator.t("rescue.list");
    const id = await ensurePrivateList(tx, { name, colorHex: PRESET_COLORS.stone });
    // `recoverRecordings` makes their tasks.
    for (const filePath of memos) await tx.db.insert(recordings).values({ filePath, listId: id });
    await forgetFoundFiles(tx, memos);
    return id;
  });

  // A PDF's other pages are among the photos.
  async function imageOf(path: string): Promise<PageImage> {
    const uri = await requirePhotoUri(core, path);
    if (!pdfs.includes(path)) return { uri };
    return { ...(await drawPdfPage(core, uri, 0)), originalPath: path, originalName: "PDF.pdf" };
  }

  const advance = trackProgress(photos.length + pdfs.length, onProgress);
  for (const path of [...photos, ...pdfs]) {
    try {
      const image = await imageOf(path);
      const draft = await draftFromPhoto(core, image, translator);
      await store.write(async (tx) => {
        await createTask(tx, { ...draft, listId });
        await (image.originalPath ? forgetFoundFiles : giveUpFiles)(tx, [path]);
      });
    } catch (error) {
      if (!isRefusal(error) || isRefusal(error, "capture.storageLow")) throw error;
    }
    await advance(1);
  }
  // All that is left then are the old thumbnails.
  if ((await store.read(readFoundMedia)).count === 0) await store.write(giveUpFoundFiles);
  return listId;
}
