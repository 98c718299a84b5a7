import { useEffect, useRef } from "react";

import { hasReminders } from "@packages/core/queries/reminder/remindedTasksQuery";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePermission } from "../../hooks/usePermission";
import { attempt } from "../../state/failures";

/** Asks once there is a reminder to deliver, wherever its task came from. */
export function useNotificationPermission(): void {
  const { runner } = useCore();
  const isNeeded = useLiveQuery(hasReminders);
  const { state, request } = usePermission("notifications");
  const hasAsked = useRef(false);

  useEffect(() => {
    // Android says "denied" after a question that was only dismissed, and would still ask.
    if (!isNeeded || !state || state === "granted" || hasAsked.current) return;
    hasAsked.current = true;
    attempt(async () => {
      if ((await request()) === "granted") await runner.reconcile(["alerts"]);
    });
  }, [isNeeded, state, request, runner]);
}
