import { addAttachment } from "../../commands/attachment/attachmentCommands";
import { forgetRecording } from "../../commands/memo/recordingCommands";
import { oweTranscript } from "../../commands/memo/transcriptionCommands";
import { createTask } from "../../commands/task/createTasks";
import { readMemosWithFile } from "../../queries/memo/memoQueries";
import { readTranslator } from "../../queries/settings/translator";
import { readDraftPaths } from "../../rows/draft/keptDrafts";
import { recordings } from "../../rows/memo/memoTables";
import { findTask } from "../../rows/task/taskRows";
import type { Core } from "../core";
import { memoInFile } from "./memoFile";

/**
 * Puts what a crash or a full disk left behind on its task, or on a new one.
 * A draft keeps its own.
 */
export async function recoverRecordings({ ports, store, media }: Core): Promise<void> {
  const unsaved = await store.read((db) => db.select().from(recordings));

  for (const { filePath, taskId, listId } of unsaved) {
    // A recording that is still being made or saved holds its file.
    if (media.isHeld(filePath)) continue;
    if ((await store.read(readDraftPaths)).includes(filePath)) continue;
    const memo = await memoInFile(ports.files, filePath);

    await store.write(async (tx) => {
      await forgetRecording(tx, filePath);
      if (!memo || (await readMemosWithFile(tx.db, filePath)).length > 0) return;
      const task = taskId ? await findTask(tx.db, taskId) : null;
      if (task) {
        await addAttachment(tx, task.id, memo);
      } else {
        const { t } = await readTranslator(tx.db, ports.region());
        await createTask(tx, {
          title: t("memo.recovered"),
          listId: listId ?? undefined,
          attachments: [memo],
        });
      }
      await oweTranscript(tx, filePath);
    });
  }
}
