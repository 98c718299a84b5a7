import { exportBackup, rescueBackup } from "@packages/core/services/backup/exportBackup";
import { isSound, replaceDamagedDatabase } from "@packages/core/services/rescue/damagedDatabase";
import type { Ports } from "@packages/platform/ports";

import { type Job, type Outcome, useBackupJob } from "../components/backup/useBackupJob";
import { useImport } from "../components/backup/useImport";
import { useTranslator } from "../hooks/useTranslator";
import { showToast } from "../state/toast";
import { closeCore, coreFor } from "./coreFor";

/** Export and import for the error screen. When only a screen has crashed, the core is still open. */
export function useCrashBackup(ports: Ports, onRestored: () => void) {
  const { t } = useTranslator();
  const { progress, outcome, run, cancel } = useBackupJob();
  const { offer, importInto } = useImport();
  const findCore = () => coreFor(ports).catch(() => null);

  async function exportFile({ begin }: Job): Promise<Outcome> {
    const onProgress = begin("exporting");
    const core = await findCore();
    const backup = await (core ? exportBackup(core, onProgress) : rescueBackup(ports, onProgress));
    return { kind: "made", backup };
  }

  const importOverDamage = (job: Job) =>
    replaceDamagedDatabase(ports, async (fresh) => {
      const isRestored = await importInto(fresh, job, { isDamaged: true });
      if (isRestored) await closeCore(ports);
      return isRestored;
    });

  async function importFile(job: Job): Promise<null> {
    job.begin("checking");
    const core = await findCore();
    const isRestored = await (core && (await isSound(core))
      ? importInto(core, job)
      : importOverDamage(job));
    if (isRestored) {
      showToast({ message: t("backup.restored") });
      onRestored();
    }
    return null;
  }

  return {
    progress,
    outcome,
    cancel,
    offer,
    startExport: () => run("exportFailed", exportFile),
    startImport: () => run("importFailed", importFile),
  };
}
