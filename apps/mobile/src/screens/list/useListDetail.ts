import { useMemo, useState } from "react";

import { setTaskOrder } from "@packages/core/commands/list/editList";
import { reorderTask } from "@packages/core/commands/list/reorder";
import { readListDetail } from "@packages/core/queries/list/listQueries";
import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import type { Db } from "@packages/core/store/store";
import type { TaskOrder } from "@packages/domain/list/listSchema";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePaging } from "../../hooks/usePaging";
import { attempt } from "../../state/failures";

const DONE_HEADING = { id: "done" };

export function useListDetail(listId: string) {
  const { store } = useCore();
  const { limit, showMore } = usePaging();
  const today = useNow().date;
  const [isDoneShown, setDoneShown] = useState(false);
  const list = useLiveQuery(readListDetail, listId, limit, today, isDoneShown);
  const items = useMemo((): (TaskSummary | typeof DONE_HEADING)[] => {
    if (!list) return [];
    const reachesDone = list.doneCount > 0 && list.tasks.length === list.openCount;
    return reachesDone ? [...list.tasks, DONE_HEADING, ...list.doneTasks] : list.tasks;
  }, [list]);

  return {
    list,
    items,
    isDoneShown,
    toggleDone: () => setDoneShown(!isDoneShown),
    showMore: () => showMore(Math.max(list?.tasks.length ?? 0, list?.doneTasks.length ?? 0)),
    async readAll(db: Db, most: number) {
      const all = await readListDetail(db, listId, most, today, isDoneShown);
      return all ? [...all.tasks, ...all.doneTasks] : [];
    },
    orderBy: (order: TaskOrder) =>
      attempt(() => store.write((tx) => setTaskOrder(tx, listId, order))),
    move: (taskId: string, position: number) =>
      store.write((tx) => reorderTask(tx, taskId, position)),
  };
}
