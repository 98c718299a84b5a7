import { type RecognizedLine, textOfLines } from "@packages/domain/attachment/recognizedLine";
import { and, eq, isNull, sql } from "drizzle-orm";

import { fillInAttachment } from "../../commands/attachment/attachmentCommands";
import { createEmitter } from "../../lib/emitter";
import { selectAttachments } from "../../rows/attachment/attachmentRows";
import { attachmentTexts, attachments } from "../../rows/attachment/attachmentTables";
import { draftPages } from "../../rows/draft/draftTables";
import { owedReadings } from "../../rows/reading/readingTables";
import type { Db, Tx } from "../../store/store";
import type { Core } from "../core";
import { readPhoto } from "../media/readPhoto";
import { offerFoundDates } from "./offerFoundDates";

// A photo that crashes the system's recogniser must not do so at every launch.
const MAX_ATTEMPTS = 3;

const readNextOwed = (db: Db) => db.select().from(owedReadings).orderBy(sql`rowid`).limit(1);

/** A task from a split has its own part of the text, and gets no more. */
const readUnread = (db: Db, filePath: string) =>
  selectAttachments(db).where(
    and(
      eq(attachments.filePath, filePath),
      isNull(attachments.partText),
      isNull(attachmentTexts.ocrLines),
    ),
  );

/** Null once no draft or task waits for it. */
async function findUnreadPhoto(db: Db, filePath: string) {
  const [inDraft] = await db.select().from(draftPages).where(eq(draftPages.filePath, filePath));
  const { width, height } = inDraft ?? (await readUnread(db, filePath))[0] ?? {};
  return width && height ? { filePath, width, height } : null;
}

/** Text that the person has typed in the meantime stays. */
async function deliver(tx: Tx, filePath: string, ocrLines: RecognizedLine[]): Promise<void> {
  await tx.db.update(draftPages).set({ ocrLines }).where(eq(draftPages.filePath, filePath));
  for (const { id, ocrText } of await readUnread(tx.db, filePath))
    await fillInAttachment(tx, id, { ocrLines, ocrText: ocrText ?? textOfLines(ocrLines) });
}

/** Reads the photos of drafts and tasks, one at a time, and goes on after the app was ended. */
export function createReadingReconciler(core: Core) {
  const { ports, store } = core;
  const progress = createEmitter<{ filePath: string; share: number }>();

  async function read({ filePath, attempts }: typeof owedReadings.$inferSelect): Promise<void> {
    const itsRow = eq(owedReadings.filePath, filePath);
    const photo = await store.write(async ({ db }) => {
      await db
        .update(owedReadings)
        .set({ attempts: attempts + 1 })
        .where(itsRow);
      return attempts < MAX_ATTEMPTS ? findUnreadPhoto(db, filePath) : null;
    });
    // A draft shows that its page has no reading, and a task is whole without one.
    const lines =
      photo &&
      (await readPhoto(core, photo, (share) => progress.emit({ filePath, share })).catch(
        () => null,
      ));
    // The system may have cut it short.
    if (!lines && !ports.lifecycle.isForeground()) return;
    await store.write(async (tx) => {
      if (lines) await deliver(tx, filePath, lines);
      await tx.db.delete(owedReadings).where(itsRow);
    });
  }

  return {
    ignores: [attachments],
    onProgress: progress.subscribe,
    async run(): Promise<void> {
      for (;;) {
        await offerFoundDates(core);
        const [next] = await store.read(readNextOwed);
        if (!next || !ports.lifecycle.isForeground()) return;
        await read(next);
      }
    },
  };
}
