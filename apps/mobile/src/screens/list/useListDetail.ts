import { setTaskOrder } from "@packages/core/commands/list/editList";
import { reorderTask } from "@packages/core/commands/list/reorder";
import { readListDetail } from "@packages/core/queries/list/listQueries";
import type { TaskOrder } from "@packages/domain/list/listSchema";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePaging } from "../../hooks/usePaging";
import { attempt } from "../../state/failures";

export function useListDetail(listId: string) {
  const { store } = useCore();
  const { limit, showMore } = usePaging();
  const list = useLiveQuery(readListDetail, listId, limit, useNow().date);
  return {
    list,
    showMore: () => showMore(list?.tasks.length ?? 0),
    orderBy: (order: TaskOrder) =>
      attempt(() => store.write((tx) => setTaskOrder(tx, listId, order))),
    move: (taskId: string, position: number) =>
      store.write((tx) => reorderTask(tx, taskId, position)),
  };
}
