import { and, inArray } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import { readInBatches } from "../../store/batches";
import type { Db } from "../../store/store";
import { type TaskSummary, selectTaskSummaries } from "../task/taskSummary";
import { readSharedListIds } from "./shareQueries";

/** Those of the tasks whose list has a link. */
export async function readInSharedLists(db: Db, taskIds: string[]): Promise<TaskSummary[]> {
  const isShared = inArray(tasks.listId, await readSharedListIds(db));
  return readInBatches(taskIds, (ids) =>
    selectTaskSummaries(db).where(and(inArray(tasks.id, ids), isShared)),
  );
}
