import { useEffect, useRef } from "react";

import { useCore } from "../../hooks/useCore";
import { usePermission } from "../../hooks/usePermission";
import { attempt } from "../../state/failures";
import { useHasReminders } from "./useHasReminders";

/** Asks once there is a reminder to deliver, wherever its task came from. */
export function useNotificationPermission(): void {
  const { runner } = useCore();
  const { state, request } = usePermission("notifications");
  // Android says "denied" after a question that was only dismissed, and would still ask.
  const isNeeded = useHasReminders(state !== undefined && state !== "granted");
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!isNeeded || hasAsked.current) return;
    hasAsked.current = true;
    attempt(async () => {
      if ((await request()) === "granted") await runner.reconcile(["alerts"]);
    });
  }, [isNeeded, request, runner]);
}
