import { setTaskOrder } from "@packages/core/list/editList";
import { readListDetail } from "@packages/core/list/listQueries";
import { placeTask } from "@packages/core/list/reorder";
import type { TaskOrder } from "@packages/domain/list/listSchema";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePaging } from "../../hooks/usePaging";
import { attempt } from "../common/toast";

export function useListDetail(listId: string) {
  const { store } = useCore();
  const { limit, showMore } = usePaging();
  const list = useLiveQuery(readListDetail, listId, limit);
  return {
    list,
    showMore: () => showMore(list?.tasks.length ?? 0),
    orderBy: (order: TaskOrder) =>
      attempt(() => store.write((tx) => setTaskOrder(tx, listId, order))),
    move: (taskId: string, position: number) =>
      store.write((tx) => placeTask(tx, taskId, position)),
  };
}
