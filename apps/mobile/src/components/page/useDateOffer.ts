import { acceptDateOffer } from "@packages/core/commands/reading/acceptDateOffer";
import { findDateOffer } from "@packages/core/queries/reading/readingQueries";
import { dropDateOffer } from "@packages/core/rows/reading/readingRows";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { attempt } from "../../state/failures";

export function useDateOffer(onlyTaskId?: string) {
  const { store, ports } = useCore();
  const offer = useLiveQuery(findDateOffer, onlyTaskId);
  if (!offer?.due) return null;
  const { taskId, title, due } = offer;

  return {
    title,
    due,
    accept: () =>
      attempt(() => store.write((tx) => acceptDateOffer(tx, taskId, ports.region().tag))),
    decline: () => attempt(() => store.write((tx) => dropDateOffer(tx, taskId))),
  };
}
