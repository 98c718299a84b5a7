import {
  STEPS_MAX,
  type StepContent,
  stepTitleSchema,
  stepsSchema,
} from "@packages/domain/step/stepSchema";
import { eq, inArray } from "drizzle-orm";

import { refusal } from "../../lib/refusal";
import { insertSteps, readSteps } from "../../rows/step/stepRows";
import { type Step, steps } from "../../rows/step/stepTables";
import { touchTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";

/** A task has few steps, so a change of their number or order writes them all anew. */
async function rewriteSteps(tx: Tx, taskId: string, change: (before: Step[]) => StepContent[]) {
  await touchTask(tx, taskId);
  const after = change(await readSteps(tx.db, taskId));
  if (after.length > STEPS_MAX) throw refusal("steps.tooMany");
  await tx.db.delete(steps).where(eq(steps.taskId, taskId));
  await insertSteps(tx, [{ id: taskId, steps: after }]);
}

async function updateStep(tx: Tx, { id, taskId }: Step, patch: Partial<StepContent>) {
  await touchTask(tx, taskId);
  await tx.db.update(steps).set(patch).where(eq(steps.id, id));
  if (patch.title) tx.changed.taskTexts.add(taskId);
}

const without = (all: Step[], { id }: Step) => all.filter((step) => step.id !== id);

export const addSteps = (tx: Tx, taskId: string, titles: string[]) =>
  rewriteSteps(tx, taskId, (before) => [
    ...before,
    ...stepsSchema.parse(titles.map((title) => ({ title }))),
  ]);

export const renameStep = (tx: Tx, step: Step, title: string) =>
  updateStep(tx, step, { title: stepTitleSchema.parse(title) });

export const tickStep = (tx: Tx, step: Step, isDone: boolean) => updateStep(tx, step, { isDone });

export async function tickOnly({ db }: Tx, taskId: string, stepIds: string[]): Promise<void> {
  await db
    .update(steps)
    .set({ isDone: inArray(steps.id, stepIds) })
    .where(eq(steps.taskId, taskId));
}

/** Gives the step as it was, for Undo. */
export async function removeStep(tx: Tx, step: Step): Promise<Step> {
  const [removed = step] = await tx.db.select().from(steps).where(eq(steps.id, step.id));
  await rewriteSteps(tx, step.taskId, (before) => without(before, step));
  return removed;
}

/** Also puts back a step that was removed. */
export const moveStep = (tx: Tx, step: Step, position: number) =>
  rewriteSteps(tx, step.taskId, (before) => {
    const after = without(before, step);
    after.splice(position, 0, before.find(({ id }) => id === step.id) ?? step);
    return after;
  });
