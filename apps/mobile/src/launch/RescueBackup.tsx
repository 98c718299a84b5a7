import { exportBackup, rescueBackup } from "@packages/core/services/backup/exportBackup";
import type { Ports } from "@packages/platform/ports";
import Share from "lucide-react-native/icons/share";

import { BackupOutcome } from "../components/backup/BackupOutcome";
import { BackupProgress } from "../components/backup/BackupProgress";
import { useBackupJob } from "../components/backup/useBackupJob";
import { Button } from "../components/common/Button";
import { useTranslator } from "../hooks/useTranslator";
import { coreFor } from "./coreFor";

export function RescueBackup({ ports }: { ports: Ports }) {
  const { t } = useTranslator();
  const { progress, outcome, run, cancel } = useBackupJob();

  const save = () =>
    run("exportFailed", async ({ begin }) => {
      const onProgress = begin("exporting");
      // When only a screen has crashed, the core is open and may be writing.
      const backup = await coreFor(ports).then(
        (core) => exportBackup(core, onProgress),
        () => rescueBackup(ports, onProgress),
      );
      return { kind: "made", backup };
    });

  if (progress) return <BackupProgress {...progress} onCancel={cancel} />;
  return (
    <>
      <Button variant="secondary" icon={Share} label={t("backup.rescue")} onPress={save} />
      {outcome && <BackupOutcome outcome={outcome} />}
    </>
  );
}
