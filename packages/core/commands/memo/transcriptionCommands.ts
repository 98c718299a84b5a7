import { eq } from "drizzle-orm";

import { type Transcription, transcriptions } from "../../rows/memo/memoTables";
import type { Tx } from "../../store/store";

export async function oweTranscript({ db }: Tx, filePath: string): Promise<void> {
  const owed = { status: "owed", attempts: 0, text: null } as const;
  await db
    .insert(transcriptions)
    .values({ filePath, ...owed })
    .onConflictDoUpdate({ target: transcriptions.filePath, set: owed });
}

/** Does nothing once the transcription has been dropped. */
export async function updateTranscription(
  { db }: Tx,
  filePath: string,
  change: Partial<Transcription>,
): Promise<void> {
  await db.update(transcriptions).set(change).where(eq(transcriptions.filePath, filePath));
}

export async function dropTranscription({ db }: Tx, filePath: string): Promise<void> {
  await db.delete(transcriptions).where(eq(transcriptions.filePath, filePath));
}
