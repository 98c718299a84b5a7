import { eq } from "drizzle-orm";

import { fillInAttachment } from "../../commands/attachment/attachmentCommands";
import {
  dropTranscription,
  oweTranscript,
  updateTranscription,
} from "../../commands/memo/transcriptionCommands";
import { readMemosWithFile } from "../../queries/memo/memoQueries";
import { type Transcription, recordings, transcriptions } from "../../rows/memo/memoTables";
import type { Db, Tx } from "../../store/store";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { recoverRecordings } from "./recoverRecordings";

// A file that crashes the system's recogniser must not do so at every launch.
const MAX_ATTEMPTS = 2;

const readTranscriptions = (db: Db) =>
  db
    .select({ transcription: transcriptions, draftPath: recordings.filePath })
    .from(transcriptions)
    .leftJoin(recordings, eq(recordings.filePath, transcriptions.filePath));

/** Words that the person has typed in the meantime stay. */
async function deliver(tx: Tx, { filePath, text }: Transcription): Promise<void> {
  for (const { id, transcript } of await readMemosWithFile(tx.db, filePath))
    if (!transcript) await fillInAttachment(tx, id, { transcript: text });
  await dropTranscription(tx, filePath);
}

/** Recovers interrupted recordings, and takes each transcription one step on. Each step wakes the next. */
export function createMemoReconciler(core: Core): Reconciler {
  const { ports, store, media } = core;

  async function transcribe({ filePath, attempts }: Transcription): Promise<void> {
    const note = (change: Partial<Transcription>) =>
      store.write((tx) => updateTranscription(tx, filePath, change));
    const uri = await ports.files.uriOf(filePath);
    if (!uri || attempts >= MAX_ATTEMPTS) return note({ status: "failed" });
    const permission = await ports.permissions.status("speech");
    if (permission !== "granted")
      return note({ status: permission === "unavailable" ? permission : "denied" });

    await note({ attempts: attempts + 1 });
    const result = await ports.transcriber.transcribe(uri, ports.region().tag);
    await note(
      typeof result === "string"
        ? { status: result }
        : { status: result.text ? "done" : "silent", text: result.text },
    );
  }

  async function advance(transcription: Transcription, isInDraft: boolean): Promise<void> {
    const { filePath, status, attempts } = transcription;
    if (status === "owed") {
      if (ports.lifecycle.isForeground()) await transcribe(transcription);
    } else if (status === "done") {
      if (!isInDraft) await store.write((tx) => deliver(tx, transcription));
    } else if (
      status === "denied" &&
      attempts === 0 &&
      (await ports.permissions.status("speech")) === "granted"
    ) {
      await store.write((tx) => oweTranscript(tx, filePath));
    } else if (!media.isHeld(filePath)) {
      // The row only tells the screen why there is no transcript, so it goes at the next launch.
      // The person can still try again.
      await store.write((tx) => dropTranscription(tx, filePath));
    }
  }

  return {
    async run() {
      await recoverRecordings(core);
      for (const { transcription, draftPath } of await store.read(readTranscriptions))
        await advance(transcription, draftPath !== null);
    },
  };
}
