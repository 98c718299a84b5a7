import { readPlace } from "@packages/core/queries/place/placeQueries";
import type { Task } from "@packages/core/rows/task/taskTables";
import { isPlaceResting } from "@packages/domain/place/activePlaces";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePermission } from "../../hooks/usePermission";

export type Hindrance = "permission" | "waiting" | "switchedOff" | "notifications";

/** A task's place, and what keeps it from reminding, if anything does. */
export function usePlace(task: Pick<Task, "id" | "status" | "due" | "repeatRule">) {
  const place = useLiveQuery(readPlace, task.id);
  const now = useNow();
  const location = usePermission("location");
  const notifications = usePermission("notifications");

  function findHindrance(): Hindrance | undefined {
    if (!place || task.status !== "open" || !location.state || !notifications.state)
      return undefined;
    if (location.state !== "granted") return "permission";
    if (place.isWaiting) return "waiting";
    if (place.isRefused) return "switchedOff";
    return notifications.state === "granted" ? undefined : "notifications";
  }
  return {
    place,
    hindrance: findHindrance(),
    isResting: task.status === "open" && isPlaceResting(Boolean(place?.hasMovedOn), task, now),
  };
}
