import { useEffect, useRef, useState } from "react";

import { isRefusal, refusal } from "@packages/core/lib/refusal";
import type { MadeBackup } from "@packages/core/services/backup/exportBackup";
import type { OnProgress } from "@packages/core/services/backup/progress";

import { logUnexpected } from "../../state/failures";

const DRAW_EVERY_MS = 50;

/** At 100 percent the work is past stopping: the file is being handed over, or the data switched. */
export type Progress = {
  step: "exporting" | "checking" | "restoring" | "rescuing";
  percent: number;
};

type Failure = "exportFailed" | "importFailed" | "rescueFailed";

export type Outcome =
  | { kind: "made"; backup: MadeBackup; onNotSaved?(): void }
  | { kind: "restored" }
  | { kind: Failure; error: unknown };

export type Job = {
  signal: AbortSignal;
  /** Shows a step's bar, and gives the function that moves it. */
  begin(step: Progress["step"]): OnProgress;
};

/** One export, import or rescue at a time, with its progress and outcome. Leaving the screen cancels it. */
export function useBackupJob() {
  const running = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  function begin(step: Progress["step"]): OnProgress {
    setProgress({ step, percent: 0 });
    let drawnAt = performance.now();
    return (fraction) => {
      if (fraction === 1 || performance.now() - drawnAt > DRAW_EVERY_MS) {
        const percent = Math.floor(fraction * 100);
        setProgress((shown) => (shown?.percent === percent ? shown : { step, percent }));
        drawnAt = performance.now();
      }
      if (running.current?.signal.aborted) throw refusal("backup.cancelled");
    };
  }

  async function run(failure: Failure, work: (job: Job) => Promise<Outcome | null>): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    setOutcome(null);
    try {
      setOutcome(await work({ signal: running.current.signal, begin }));
    } catch (error) {
      logUnexpected(error);
      if (!isRefusal(error, "backup.cancelled")) setOutcome({ kind: failure, error });
    }
    running.current = null;
    setProgress(null);
  }

  return {
    progress,
    outcome,
    run,
    cancel: () => running.current?.abort(),
    dismiss: () => setOutcome(null),
  };
}
