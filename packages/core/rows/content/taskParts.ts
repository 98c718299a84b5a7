import type { TaskContent } from "@packages/domain/task/taskSchema";

import type { TaskTableName } from "../../store/migrations/tableNames";
import type { Db, Tx } from "../../store/store";
import { insertAttachments, readAttachments } from "../attachment/attachmentRows";
import { findPayment, insertPayments } from "../payment/paymentRows";
import { findPlace, insertPlaces } from "../place/placeRows";
import { insertReminders, readReminders } from "../reminder/reminderRows";
import { insertSteps, readSteps } from "../step/stepRows";
import { type NewTask, insertTasks } from "../task/taskRows";
import type { Task } from "../task/taskTables";

/** A part is content that has a table of its own, and not a column of `tasks`. */
type PartName = Exclude<keyof TaskContent, keyof Task>;

type Part<Value> = {
  read(db: Db, taskId: string): Promise<Value>;
  insert(tx: Tx, owners: (TaskContent & { id: string })[]): Promise<unknown>;
};

const PARTS = {
  reminders: { read: readReminders, insert: insertReminders },
  place: { read: findPlace, insert: insertPlaces },
  steps: { read: readSteps, insert: insertSteps },
  payment: { read: findPayment, insert: insertPayments },
  attachments: {
    read: readAttachments,
    insert: (tx, owners) =>
      insertAttachments(
        tx,
        owners.flatMap(({ id, attachments }) =>
          attachments.map((each) => ({ ...each, taskId: id })),
        ),
      ),
  },
} satisfies { [Name in PartName]: Part<TaskContent[Name]> };

// Only for the type check: a table that refers to `tasks` holds a part, or is declared not to.
({
  attachments: "attachments",
  date_offers: null,
  payments: "payment",
  places: "place",
  reminders: "reminders",
  search_entries: null,
  senders: null,
  share_ticks: null,
  snoozes: null,
  steps: "steps",
  task_events: null,
}) satisfies Record<TaskTableName, PartName | null>;

export type TaskParts = { [Name in PartName]: Awaited<ReturnType<(typeof PARTS)[Name]["read"]>> };

export async function readParts(db: Db, taskId: string): Promise<TaskParts> {
  const reads = Object.entries(PARTS).map(async ([name, { read }]) => [
    name,
    await read(db, taskId),
  ]);
  return Object.fromEntries(await Promise.all(reads));
}

export async function insertWholeTasks(tx: Tx, wholes: (NewTask & TaskContent)[]): Promise<void> {
  await insertTasks(tx, wholes);
  for (const { insert } of Object.values(PARTS)) await insert(tx, wholes);
}
