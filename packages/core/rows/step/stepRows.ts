import { groupBy } from "@packages/domain/lib/groupBy";
import type { StepContent } from "@packages/domain/step/stepSchema";
import { sql } from "drizzle-orm";

import { insertRows } from "../../store/insertRows";
import { isAmong } from "../../store/isAmong";
import { neighbouringIds } from "../../store/neighbouringIds";
import type { Db, Tx } from "../../store/store";
import { tasks } from "../task/taskTables";
import { type Step, steps } from "./stepTables";

/** For a query over `tasks`: the task's steps, a line for each. */
export const stepLines = sql<string>`coalesce((select group_concat(step.title, char(10))
  from ${steps} step where step.task_id = ${tasks}.id), '')`;

export async function readStepsByTask(db: Db, taskIds: string[]): Promise<Map<string, Step[]>> {
  const rows = await db
    .select()
    .from(steps)
    .where(isAmong(steps.taskId, taskIds))
    .orderBy(steps.sortIndex);
  return groupBy(rows, (step) => step.taskId);
}

export const readSteps = async (db: Db, taskId: string): Promise<Step[]> =>
  (await readStepsByTask(db, [taskId])).get(taskId) ?? [];

/** A step that brings an id keeps it. */
export async function insertSteps(
  { db, changed }: Tx,
  owners: { id: string; steps: StepContent[] }[],
): Promise<void> {
  const newId = neighbouringIds();
  const rows = owners.flatMap((owner) =>
    owner.steps.map((step, sortIndex) => ({
      id: newId(),
      ...step,
      isDone: Boolean(step.isDone),
      taskId: owner.id,
      sortIndex,
    })),
  );
  await insertRows(db, steps, rows);
  for (const { id } of owners) changed.taskTexts.add(id);
}
