import { NO_REMINDERS } from "@packages/domain/reminder/reminderSet";
import type { TaskContent } from "@packages/domain/task/taskSchema";
import { type Table, sql } from "drizzle-orm";

import { readInBatches } from "../../store/batches";
import type { TaskTableName } from "../../store/migrations/tableNames";
import type { Db, Tx } from "../../store/store";
import { insertAttachments, readAttachments } from "../attachment/attachmentRows";
import { attachments } from "../attachment/attachmentTables";
import { findPayment, insertPayments } from "../payment/paymentRows";
import { payments } from "../payment/paymentTables";
import { findPlace, insertPlaces } from "../place/placeRows";
import { places } from "../place/placeTables";
import { insertReminders, readReminders } from "../reminder/reminderRows";
import { reminders } from "../reminder/reminderTables";
import { insertSteps, readSteps } from "../step/stepRows";
import { steps } from "../step/stepTables";
import { type NewTask, insertTasks } from "../task/taskRows";
import type { Task } from "../task/taskTables";

/** A part is content that has a table of its own, and not a column of `tasks`. */
type PartName = Exclude<keyof TaskContent, keyof Task>;

type Part<Value> = {
  table: Table;
  none: Value;
  read(db: Db, taskId: string): Promise<Value>;
  insert(tx: Tx, owners: (TaskContent & { id: string })[]): Promise<unknown>;
};

const PARTS = {
  reminders: { table: reminders, none: NO_REMINDERS, read: readReminders, insert: insertReminders },
  place: { table: places, none: null, read: findPlace, insert: insertPlaces },
  steps: { table: steps, none: [], read: readSteps, insert: insertSteps },
  payment: { table: payments, none: null, read: findPayment, insert: insertPayments },
  attachments: {
    table: attachments,
    none: [],
    read: readAttachments,
    insert: (tx, owners) =>
      insertAttachments(
        tx,
        owners.flatMap((owner) => owner.attachments.map((each) => ({ ...each, taskId: owner.id }))),
      ),
  },
} satisfies { [Name in PartName]: Part<TaskContent[Name]> };

// Only for the type check: a table that refers to `tasks` holds a part, or is declared not to.
({
  attachments: "attachments",
  date_offers: null,
  import_origins: null,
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

/** Most tasks have few parts, so one statement first asks which. A `skipped` part is given as empty. */
export async function withParts<Owner extends { id: string }>(
  db: Db,
  owners: Owner[],
  skipped?: PartName,
): Promise<(Owner & TaskParts)[]> {
  const parts = Object.entries(PARTS);
  const held = await readInBatches(
    owners.map(({ id }) => id),
    (ids) => {
      const selects = parts.map(
        ([name, { table }]) => sql`select ${name} || task_id from ${table} where task_id in wanted`,
      );
      return db.values<[string]>(
        sql`with wanted as (select value from json_each(${JSON.stringify(ids)})) ${sql.join(selects, sql` union `)}`,
      );
    },
  );
  const isHeld = new Set(held.flat());
  return Promise.all(
    owners.map(async (owner) => {
      const reads = parts.map(async ([name, { read, none }]) => [
        name,
        name !== skipped && isHeld.has(name + owner.id) ? await read(db, owner.id) : none,
      ]);
      return { ...owner, ...Object.fromEntries(await Promise.all(reads)) };
    }),
  );
}

export async function insertWholeTasks(tx: Tx, wholes: (NewTask & TaskContent)[]): Promise<void> {
  await insertTasks(tx, wholes);
  for (const { insert } of Object.values(PARTS)) await insert(tx, wholes);
}
