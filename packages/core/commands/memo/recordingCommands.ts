import type { RecordedMemo } from "@packages/domain/memo/recordedMemo";
import { eq } from "drizzle-orm";

import { recordings } from "../../rows/memo/memoTables";
import type { Tx } from "../../store/store";
import { addAttachment } from "../attachment/attachmentCommands";

/** Forgets only the row. The sweep deletes the file, unless a task has it by then. */
export async function forgetRecording({ db }: Tx, filePath: string): Promise<void> {
  await db.delete(recordings).where(eq(recordings.filePath, filePath));
}

export async function attachRecording(tx: Tx, taskId: string, memo: RecordedMemo): Promise<void> {
  await addAttachment(tx, taskId, memo);
  await forgetRecording(tx, memo.filePath);
}
