import { useCore } from "../../hooks/useCore";
import { usePermission } from "../../hooks/usePermission";
import { attempt } from "../../state/failures";

/** Asks for what a place needs to remind, and starts watching once it has that. */
export function useActivation() {
  const { runner } = useCore();
  const location = usePermission("location");
  const notifications = usePermission("notifications");

  return ({ orOpenSettings = false } = {}) =>
    attempt(async () => {
      const answers = [await notifications.request(), await location.request()];
      if (orOpenSettings && answers.some((answer) => answer !== "granted"))
        await location.openSettings();
      await runner.reconcile(["geofences", "alerts"]);
    });
}
