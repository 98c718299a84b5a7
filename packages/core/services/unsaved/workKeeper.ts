import type { Unsubscribe } from "@packages/platform/subscription";

import { type WorkSlot, findWork, forgetWork, keepWork } from "../../rows/unsaved/unsavedRows";
import type { Work, WorkKind } from "../../rows/unsaved/workSchema";
import type { Core } from "../core";

const TYPING_PAUSE_MS = 500;

/**
 * Keeps unsaved work in the database, since the system can end the app without notice. It writes
 * when typing pauses, when the app leaves the foreground, and when the editor closes.
 */
export function createWorkKeeper<Kind extends WorkKind>(
  { store, ports: { clock, lifecycle } }: Core,
  slot: WorkSlot<Kind>,
  onFailure: (error: unknown) => void,
) {
  // Marks are written at once, as the finger lifts. A delayed write would slow the next stroke.
  const pause = slot.kind === "markup" ? 0 : TYPING_PAUSE_MS;
  let latest: Work[Kind] | undefined;
  let written: Work[Kind] | undefined;
  let hasOpened = false;
  let stopWaiting: Unsubscribe | undefined;

  function write(): void {
    stopWaiting?.();
    if (!hasOpened || latest === written) return;
    const work = latest;
    const before = written;
    written = work;
    store
      .write((tx) => (work === undefined ? forgetWork(tx, slot) : keepWork(tx, slot, work)))
      .catch((error) => {
        if (written === work) written = before;
        onFailure(error);
      });
  }

  return {
    /** Hands what was kept before to `resume`, and starts keeping. */
    open(resume: (kept: Work[Kind]) => void): Unsubscribe {
      hasOpened = true;
      store
        .read((db) => findWork(db, slot))
        .then((kept) => {
          if (kept === undefined) return;
          written = kept;
          latest ??= kept;
          resume(kept);
        }, onFailure);
      const stopListening = lifecycle.onForegroundChange(write);
      return () => {
        stopListening();
        write();
      };
    },

    /** `undefined` says that nothing is unsaved. */
    note(work: Work[Kind] | undefined): void {
      latest = work;
      stopWaiting?.();
      if (latest !== written) stopWaiting = clock.after(pause, write);
    },

    discard(): void {
      latest = undefined;
      write();
    },
  };
}
