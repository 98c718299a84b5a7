import { useCallback } from "react";

import { lastBackupSetting } from "@packages/core/queries/backup/backupHint";
import { readCounts } from "@packages/core/queries/backup/backupQueries";
import { exportBackup } from "@packages/core/services/backup/exportBackup";

import { type Job, type Outcome, useBackupJob } from "../../components/backup/useBackupJob";
import { useImport } from "../../components/backup/useImport";
import { useLeaveGuard } from "../../components/common/useLeaveGuard";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSetting } from "../../hooks/useSetting";
import { useTranslator } from "../../hooks/useTranslator";
import { useWhileVisible } from "../../hooks/useWhileVisible";
import { attempt } from "../../state/failures";
import { closeAllSheets } from "../../state/sheets";

export function useBackup() {
  const core = useCore();
  const { t } = useTranslator();
  const { progress, outcome, run, cancel, dismiss } = useBackupJob();
  const counts = useLiveQuery(readCounts);
  const [lastBackupAt, setLastBackupAt] = useSetting(lastBackupSetting);
  const { offer, importInto } = useImport();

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

  async function importFile(job: Job): Promise<Outcome | null> {
    if (!(await importInto(core, job))) return null;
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
