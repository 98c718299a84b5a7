import { useEffect, useState } from "react";

import { switchSyncOff } from "@packages/core/commands/sync/chooseSync";
import { readSyncSummary } from "@packages/core/queries/sync/syncQueries";
import type { SyncProgress } from "@packages/core/services/sync/syncReconciler";
import type { SyncKind } from "@packages/domain/sync/systemItem";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useBusyRun } from "../../hooks/useSingleRun";
import { attempt } from "../../state/failures";

// A sync of fewer items ends too soon for a progress bar to be read.
const SHOWN_FROM = 20;

export function useSyncActivity() {
  const { store, runner, reconcilers } = useCore();
  const summary = useLiveQuery(readSyncSummary);
  const { run, isBusy } = useBusyRun();
  const [progress, setProgress] = useState<SyncProgress | null>(null);
  useEffect(() => reconcilers.sync.onProgress(setProgress), [reconcilers]);

  return {
    isOn: summary !== undefined && summary !== "off",
    isBusy,
    progress: progress && progress.total >= SHOWN_FROM ? progress : null,
    syncNow: () => run(() => runner.reconcile(["sync"])),
    stop: (kind: SyncKind) => attempt(() => store.write((tx) => switchSyncOff(tx, kind))),
  };
}
