import { findDateOffer } from "@packages/core/queries/reading/readingQueries";
import { dropDateOffer } from "@packages/core/rows/reading/readingRows";
import { acceptDateOffer } from "@packages/core/services/reading/acceptDateOffer";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { attempt } from "../../state/failures";

export function useDateOffer(onlyTaskId?: string) {
  const core = useCore();
  const offer = useLiveQuery(findDateOffer, onlyTaskId);
  if (!offer?.due) return null;
  const { taskId, title, due } = offer;

  return {
    title,
    due,
    accept: () => attempt(() => acceptDateOffer(core, taskId)),
    decline: () => attempt(() => core.store.write((tx) => dropDateOffer(tx, taskId))),
  };
}
