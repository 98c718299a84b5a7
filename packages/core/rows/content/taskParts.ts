import { NO_REMINDERS } from "@packages/domain/reminder/reminderSet";
import type { TaskContent } from "@packages/domain/task/taskSchema";
import { type Table, sql } from "drizzle-orm";

import { isAmong } from "../../store/isAmong";
import type { TaskTableName } from "../../store/migrations/tableNames";
import type { Db, Tx } from "../../store/store";
import { insertAttachments, readAttachmentsByTask } from "../attachment/attachmentRows";
import { attachments } from "../attachment/attachmentTables";
import { insertPayments, readPaymentsByTask } from "../payment/paymentRows";
import { payments } from "../payment/paymentTables";
import { insertPlaces, readPlacesByTask } from "../place/placeRows";
import { places } from "../place/placeTables";
import { insertReminders, readRemindersByTask } from "../reminder/reminderRows";
import { reminders } from "../reminder/reminderTables";
import { insertSteps, readStepsByTask } from "../step/stepRows";
import { steps } from "../step/stepTables";
import { type NewTask, insertTasks } from "../task/taskRows";
import type { Task } from "../task/taskTables";

/** A part is content that has a table of its own, and not a column of `tasks`. */
type PartName = Exclude<keyof TaskContent, keyof Task>;

type Part<Value> = {
  table: Table;
  none: Value;
  read(db: Db, taskIds: string[]): Promise<Map<string, Value>>;
  insert(tx: Tx, owners: (TaskContent & { id: string })[]): Promise<unknown>;
};

const PARTS = {
  reminders: {
    table: reminders,
    none: NO_REMINDERS,
    read: readRemindersByTask,
    insert: insertReminders,
  },
  place: { table: places, none: null, read: readPlacesByTask, insert: insertPlaces },
  steps: { table: steps, none: [], read: readStepsByTask, insert: insertSteps },
  payment: { table: payments, none: null, read: readPaymentsByTask, insert: insertPayments },
  attachments: {
    table: attachments,
    none: [],
    read: readAttachmentsByTask,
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

type ValueRead<Reader> = Reader extends (...input: never) => Promise<Map<string, infer Value>>
  ? Value
  : never;

export type TaskParts = {
  [Name in PartName]: ValueRead<(typeof PARTS)[Name]["read"]> | Extract<TaskContent[Name], null>;
};

/** Most tasks have few parts, so one statement first asks which. A `skipped` part is given as empty. */
export async function withParts<Owner extends { id: string }>(
  db: Db,
  owners: Owner[],
  skipped?: PartName,
): Promise<(Owner & TaskParts)[]> {
  const parts = Object.entries(PARTS);
  const ids = owners.map(({ id }) => id);
  const selects = parts.map(
    ([name, { table }]) => sql`select ${name} from ${table} where ${isAmong(sql`task_id`, ids)}`,
  );
  const held =
    ids.length > 0 ? (await db.values<[string]>(sql.join(selects, sql` union `))).flat() : [];
  const found = await Promise.all(
    parts.map(([name, { read }]) =>
      name !== skipped && held.includes(name) ? read(db, ids) : null,
    ),
  );
  return owners.map((owner) => {
    const own = parts.map(([name, { none }], index) => [name, found[index]?.get(owner.id) ?? none]);
    return { ...owner, ...Object.fromEntries(own) };
  });
}

export async function insertWholeTasks(tx: Tx, wholes: (NewTask & TaskContent)[]): Promise<void> {
  await insertTasks(tx, wholes);
  for (const { insert } of Object.values(PARTS)) await insert(tx, wholes);
}
