import { useCore } from "../../hooks/useCore";
import { usePermission } from "../../hooks/usePermission";
import { attempt } from "../../state/failures";
import { agreesToLocationUse } from "./locationDisclosure";

/** Asks for what a place needs to remind, and starts watching once it has that. */
export function useActivation() {
  const { ports, runner } = useCore();
  const location = usePermission("location");
  const notifications = usePermission("notifications");

  return ({ orOpenSettings = false } = {}) =>
    attempt(async () => {
      if (!(await agreesToLocationUse(ports.permissions))) return;
      const answers = [await location.request(), await notifications.request()];
      if (orOpenSettings && answers.some((answer) => answer !== "granted"))
        await location.openSettings();
      await runner.reconcile(["geofences", "alerts"]);
    });
}
