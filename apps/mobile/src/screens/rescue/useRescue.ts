import { giveUpFoundFiles } from "@packages/core/commands/rescue/foundCommands";
import { readFoundMedia } from "@packages/core/queries/rescue/foundMedia";
import { rescueFoundMedia } from "@packages/core/services/rescue/rescueFoundMedia";

import { useBackupJob } from "../../components/backup/useBackupJob";
import { confirm } from "../../components/common/confirm";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";

export function useRescue(onRescued: (listId: string) => void) {
  const core = useCore();
  const { t } = useTranslator();
  const found = useLiveQuery(readFoundMedia);
  const { progress, outcome, run, cancel } = useBackupJob();
  const sweep = () => core.runner.reconcile(["sweep"]);

  const makeTasks = () =>
    run("rescueFailed", async ({ begin }) => {
      onRescued(await rescueFoundMedia(core, begin("rescuing")).finally(sweep));
      return null;
    });

  const erase = () =>
    attempt(async () => {
      const isConfirmed = await confirm({
        title: t("rescue.eraseTitle", { count: found?.count ?? 0 }),
        body: t("rescue.eraseBody"),
        confirmLabel: t("rescue.erase"),
      });
      if (isConfirmed) await core.store.write(giveUpFoundFiles).then(sweep);
    });

  return { found, progress, outcome, cancel, makeTasks, erase };
}
