import type { Page } from "@packages/domain/attachment/page";
import { textOfLines } from "@packages/domain/attachment/recognizedLine";
import type { TaskDraft } from "@packages/domain/task/taskSchema";

import { type DraftPage, readDraftPages } from "../../queries/page/pageQueries";
import { forgetDraft } from "../../rows/draft/keptDrafts";
import { isWaitingImage } from "../../rows/draft/waitingImage";
import { noteSender, oweDateOffer } from "../../rows/reading/readingRows";
import type { Tx } from "../../store/store";
import { createTask } from "../task/createTasks";

/** Text that was typed for an unreadable photo counts as its reading. */
export const withCorrection = (page: DraftPage, edited?: string): DraftPage & Page => ({
  ...page,
  ocrText: (edited ?? textOfLines(page.ocrLines ?? [])) || null,
  ocrLines: page.ocrLines ?? (edited && !page.isBeingRead ? [] : null),
});

/** What the screen knows of the pages. */
type Review = {
  editedPages?: Record<string, string>;
  sender?: string | null;
  /** The person has not seen what all of them say. */
  isReading?: boolean;
};

/** Makes a task of a draft and its stored pages. */
export async function saveDraft(
  tx: Tx,
  draft: TaskDraft & { id: string },
  { editedPages, sender, isReading }: Review = {},
): Promise<string> {
  const pages = (await readDraftPages(tx.db, draft.id))
    .filter(({ filePath }) => !isWaitingImage(filePath))
    .map((page) => ({ ...withCorrection(page, editedPages?.[page.id]), kind: "photo" as const }));
  await forgetDraft(tx, draft.id);
  const taskId = await createTask(tx, {
    ...draft,
    attachments: [...pages, ...(draft.attachments ?? [])],
  });
  await noteSender(tx, taskId, sender);
  if (isReading) await oweDateOffer(tx, taskId, tx.now.instant);
  return taskId;
}
