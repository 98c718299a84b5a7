import { eq } from "drizzle-orm";

import { selectAttachments } from "../../rows/attachment/attachmentRows";
import { attachments } from "../../rows/attachment/attachmentTables";
import { type Transcription, transcriptions } from "../../rows/memo/memoTables";
import type { Db } from "../../store/store";

export async function findTranscription(db: Db, filePath: string): Promise<Transcription | null> {
  const [row] = await db.select().from(transcriptions).where(eq(transcriptions.filePath, filePath));
  return row ?? null;
}

/** The instances of a repeating task share a memo's file. */
export const readMemosWithFile = (db: Db, filePath: string) =>
  selectAttachments(db).where(eq(attachments.filePath, filePath));
