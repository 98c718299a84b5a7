import { editTask } from "@packages/core/commands/task/editTask";
import { findDateOffer } from "@packages/core/queries/reading/readingQueries";
import { dropDateOffer } from "@packages/core/rows/reading/readingRows";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { attempt } from "../../state/failures";

export function useDateOffer(onlyTaskId?: string) {
  const { store } = useCore();
  const offer = useLiveQuery(findDateOffer, onlyTaskId);
  if (!offer?.due) return null;
  const { taskId, title, due } = offer;

  const answer = (isTaken: boolean) =>
    attempt(() =>
      store.write(async (tx) => {
        await dropDateOffer(tx, taskId);
        if (isTaken) await editTask(tx, taskId, { due });
      }),
    );
  return { title, due, accept: () => answer(true), decline: () => answer(false) };
}
