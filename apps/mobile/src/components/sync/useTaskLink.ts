import { useCallback } from "react";

import { syncTaskAgain } from "@packages/core/commands/sync/syncAgain";
import type { TaskLink } from "@packages/core/queries/sync/syncQueries";

import { useAnswer } from "../../hooks/useAnswer";
import { useCore } from "../../hooks/useCore";
import { usePro } from "../pro/usePro";

export function useTaskLink(taskId: string, { kind, itemId, isLocked, stoppedAs }: TaskLink) {
  const { ports, store, runner } = useCore();
  const { withPro } = usePro();
  // Sync asks about invitees only before a write, but the person should know before they edit.
  const hasInvitees = useAnswer(
    useCallback(
      async () => !isLocked && !stoppedAs && ports.systemCalendar[kind].hasInvitees(itemId),
      [ports, kind, itemId, isLocked, stoppedAs],
    ),
  );

  return {
    isLocked: isLocked || hasInvitees.value === true,
    syncAgain: () =>
      withPro("sync", async () => {
        await store.write((tx) => syncTaskAgain(tx, kind, taskId));
        await runner.reconcile(["sync"]);
      }),
  };
}
