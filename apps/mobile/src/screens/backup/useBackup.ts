import { useCallback, useState } from "react";

import { lastBackupSetting } from "@packages/core/queries/backup/backupHint";
import { countChangedSince, readCounts } from "@packages/core/queries/backup/backupQueries";
import { exportBackup } from "@packages/core/services/backup/exportBackup";
import { restoreBackup } from "@packages/core/services/backup/restoreBackup";
import { type StagedBackup, stageBackup } from "@packages/core/services/backup/stageBackup";

import { type Job, type Outcome, useBackupJob } from "../../components/backup/useBackupJob";
import { useLeaveGuard } from "../../components/common/useLeaveGuard";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSetting } from "../../hooks/useSetting";
import { useTranslator } from "../../hooks/useTranslator";
import { useWhileVisible } from "../../hooks/useWhileVisible";
import { attempt } from "../../state/failures";
import { closeAllSheets } from "../../state/sheets";
import { hideToast } from "../../state/toast";

export type RestoreOffer = {
  staged: StagedBackup;
  changedSince: number;
  answer(isConfirmed: boolean): void;
};

export function useBackup() {
  const core = useCore();
  const { t } = useTranslator();
  const { progress, outcome, run, cancel, dismiss } = useBackupJob();
  const counts = useLiveQuery(readCounts);
  const [lastBackupAt, setLastBackupAt] = useSetting(lastBackupSetting);
  const [offer, setOffer] = useState<RestoreOffer | null>(null);

  const canStop = progress !== null && progress.percent < 100;
  // If the work ends while a sheet is asking whether to stop it, close that sheet.
  useWhileVisible(useCallback(() => () => canStop && closeAllSheets(), [canStop]));
  useLeaveGuard(canStop, {
    title: t("backup.stopTitle"),
    body: t("backup.stopBody"),
    confirmLabel: t("backup.stop"),
    cancelLabel: t("backup.stay"),
  });

  async function exportFile({ begin }: Job): Promise<Outcome> {
    const backup = await exportBackup(core, begin("exporting"));
    // The share sheet doesn't say when it was only closed, so the person can.
    const onNotSaved = () => setLastBackupAt(lastBackupAt ?? null).then(dismiss);
    return { kind: "made", backup, onNotSaved };
  }

  async function ask(staged: StagedBackup, signal: AbortSignal): Promise<boolean> {
    const changedSince = await core.store.read((db) => countChangedSince(db, staged.createdAt));
    if (signal.aborted) return false;
    return new Promise<boolean>((answer) => {
      signal.addEventListener("abort", () => answer(false));
      setOffer({ staged, changedSince, answer });
    }).finally(() => setOffer(null));
  }

  async function importFile({ begin, signal }: Job): Promise<Outcome | null> {
    const onProgress = begin("checking");
    const file = await core.ports.sharing.pickDocument();
    if (file === "cancelled") return null;
    const staged = await stageBackup(core, file, onProgress);
    try {
      if (!(await ask(staged, signal))) return null;
      // An Undo that is still on offer belongs to the old data.
      hideToast();
      await restoreBackup(core, staged, begin("restoring"));
    } finally {
      await staged.folder.remove();
    }
    void attempt(() => core.runner.reconcile());
    return { kind: "restored" };
  }

  return {
    counts,
    lastBackupAt,
    progress,
    outcome,
    offer,
    cancel,
    startExport: () => run("exportFailed", exportFile),
    startImport: () => run("importFailed", importFile),
  };
}
