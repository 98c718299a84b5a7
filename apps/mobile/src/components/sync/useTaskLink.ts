import { useCallback } from "react";

import { syncTaskAgain } from "@packages/core/commands/sync/syncAgain";
import { refusal } from "@packages/core/lib/refusal";
import type { TaskLink } from "@packages/core/queries/sync/syncQueries";

import { useAnswer } from "../../hooks/useAnswer";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { usePro } from "../pro/usePro";
import { askAboutSync } from "./askAboutSync";

export function useTaskLink(taskId: string, link: TaskLink) {
  const { kind, itemId, isLocked, stoppedAs } = link;
  const { t } = useTranslator();
  const { ports, store, runner } = useCore();
  const { withPro } = usePro();
  // Sync asks about invitees only before a write, but the person should know before they edit.
  const hasInvitees = useAnswer(
    useCallback(
      async () => !isLocked && !stoppedAs && ports.systemCalendar[kind].hasInvitees(itemId),
      [ports, kind, itemId, isLocked, stoppedAs],
    ),
  );

  async function askToMove(): Promise<boolean> {
    const collections = await ports.systemCalendar[kind].collections();
    const target = collections.find(({ id }) => id === link.writeId);
    if (!target) throw refusal(`sync.${kind}.missing`);
    return askAboutSync(t, "move", { from: link.collectionName, to: target.name });
  }

  return {
    isLocked: isLocked || hasInvitees.value === true,
    syncAgain: () =>
      withPro("sync", async () => {
        if (stoppedAs === "leftAlone" && !(await askToMove())) return;
        await store.write((tx) => syncTaskAgain(tx, kind, taskId));
        await runner.reconcile(["sync"]);
      }),
  };
}
