import type { RecordedMemo } from "@packages/domain/memo/recordedMemo";
import { type Sound, loudnessOf } from "@packages/domain/memo/sound";
import type { WallDate } from "@packages/domain/time/wallTime";

import { forgetRecording } from "../../commands/memo/recordingCommands";
import { createEmitter } from "../../lib/emitter";
import { recordings } from "../../rows/memo/memoTables";
import type { Core } from "../core";
import { isStorageLow } from "../media/storePhoto";
import { MEMO_MAX_SEC, memoInFile, openMemoFile } from "./memoFile";

// No event says that a call has taken the microphone. The sound just stops coming.
const STALL_MS = 5000;

export type RecordingTarget = { taskId: string } | { listId?: string; day?: WallDate };
export type RecordingObstacle = "denied" | "unavailable" | "storageLow";
type Ending = "stopped" | "discarded" | "full" | "interrupted";
type Outcome = { obstacle: RecordingObstacle } | { ending: Ending; memo: RecordedMemo | null };

export type Recording = ReturnType<typeof startRecording>;

/**
 * Records until it is stopped, full or interrupted. Follow it with `attachRecording` or
 * `forgetRecording`: otherwise the memo is recovered once its file is no longer held.
 */
export function startRecording(core: Core, target: RecordingTarget) {
  const { clock, files, lifecycle, permissions, recorder } = core.ports;
  const progress = createEmitter<{ seconds: number; loudness: number }>();
  let end: (ending: Ending) => void;
  const ended = new Promise<Ending>((resolve) => {
    end = resolve;
  });
  const interrupt = () => end("interrupted");

  async function recordInto(filePath: string): Promise<Ending | "unavailable"> {
    const file = await openMemoFile(files, filePath);
    const stopWatching = lifecycle.onForegroundChange(
      (isForeground) => isForeground || interrupt(),
    );
    let cancelStall = () => {};
    const expectSound = () => {
      cancelStall();
      cancelStall = clock.after(STALL_MS, interrupt);
    };
    const hear = (sound: Sound) => {
      expectSound();
      file.append(sound).catch(interrupt);
      progress.emit({ seconds: file.seconds(), loudness: loudnessOf(sound) });
      if (file.seconds() >= MEMO_MAX_SEC) end("full");
    };

    try {
      const microphone = await recorder.open(hear);
      if (microphone === "unavailable") return microphone;
      expectSound();
      return await ended.finally(microphone.close);
    } finally {
      cancelStall();
      stopWatching();
      await file.close();
    }
  }

  async function run(): Promise<Outcome> {
    const permission = await permissions.request("microphone");
    if (permission !== "granted")
      return { obstacle: permission === "unavailable" ? permission : "denied" };
    if (await isStorageLow(core)) return { obstacle: "storageLow" };

    const filePath = core.media.newPath("wav");
    await core.store.write(({ db }) => db.insert(recordings).values({ filePath, ...target }));
    const ending = await recordInto(filePath).catch((error) => {
      core.media.release(filePath);
      throw error;
    });
    const memo = await memoInFile(files, filePath);
    if (!memo) await core.store.write((tx) => forgetRecording(tx, filePath));
    return ending === "unavailable" ? { obstacle: ending } : { ending, memo };
  }

  return {
    outcome: run(),
    onProgress: progress.subscribe,
    stop: () => end("stopped"),
    discard: () => end("discarded"),
  };
}
