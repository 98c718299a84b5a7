import { attachmentDraftSchema } from "@packages/domain/attachment/attachmentSchema";
import { INBOX_ID, TASK_ORDERS } from "@packages/domain/list/builtIns";
import { SPAN_MAX_MINUTES } from "@packages/domain/reminder/reminderSet";
import { type Column, type SQL, getTableColumns, notInArray, or, sql } from "drizzle-orm";

import { attachments } from "../../rows/attachment/attachmentTables";
import { lists } from "../../rows/list/listTables";
import { places } from "../../rows/place/placeTables";
import { dateOffers } from "../../rows/reading/readingTables";
import { reminders, snoozes } from "../../rows/reminder/reminderTables";
import { ALL_TABLES } from "../../rows/schema/allTables";
import { settings } from "../../rows/settings/settingTables";
import { tasks } from "../../rows/task/taskTables";
import { SCHEMA_VERSION } from "../../store/migrate";
import type { Db } from "../../store/store";

// The year 10000 as an instant. No number that the app stores is larger.
const NUMBER_MAX = 253_402_300_800_000;

/** SQLite lets any column hold any type. Texts and blobs sort after all numbers. */
const isMistyped = (column: Column) =>
  column.getSQLType() === "text"
    ? sql`typeof(${column}) not in ('text', 'null')`
    : sql`${column} not between ${-NUMBER_MAX} and ${NUMBER_MAX}`;

const isNoDue = (column: Column) =>
  sql`${column} is not strftime(iif(length(${column}) > 10, '%Y-%m-%dT%H:%M', '%Y-%m-%d'), ${column}, '+0 days')`;

// Each finds no row in a healthy database. The later ones look for values that would crash a screen.
const faults = (): SQL[] => [
  sql`pragma_user_version where user_version <> ${SCHEMA_VERSION}`,
  sql`pragma_integrity_check where integrity_check <> 'ok'`,
  sql`pragma_foreign_key_check`,
  ...Object.values(ALL_TABLES).map(
    (table) => sql`${table} where ${or(...Object.values(getTableColumns(table)).map(isMistyped))}`,
  ),
  sql`(select 1) where ${INBOX_ID} not in (select ${lists.id} from ${lists} where ${lists.isInbox})`,
  sql`${lists} where ${lists.name} = '' or ${lists.colorHex} not glob '#*'
    or ${notInArray(lists.taskOrder, [...TASK_ORDERS])}`,
  sql`${tasks} where ${tasks.status} not in ('open', 'done', 'deleted') or ${isNoDue(tasks.due)}
    or ${tasks.status} = 'done' and ${tasks.completedAt} is null
    or ${tasks.status} = 'deleted' and ${tasks.deletedAt} is null`,
  sql`${reminders} where ${reminders.offsetMinutes} not between 0 and ${SPAN_MAX_MINUTES}
    or ${reminders.nagEveryMinutes} not between 1 and ${SPAN_MAX_MINUTES}`,
  sql`${snoozes} where ${isNoDue(snoozes.occurrence)}`,
  sql`${dateOffers} where ${isNoDue(dateOffers.due)}`,
  sql`${attachments} where ${notInArray(attachments.kind, attachmentDraftSchema.shape.kind.options)}`,
  sql`${places} where abs(${places.lat}) > 90 or abs(${places.lon}) > 180 or ${places.radiusM} <= 0
    or ${places.on} not in ('arrive', 'leave')`,
  sql`${settings} where not json_valid(${settings.value})`,
];

export async function hasFaults(db: Db): Promise<boolean> {
  for (const fault of faults())
    if ((await db.values(sql`select 1 from ${fault} limit 1`)).length > 0) return true;
  return false;
}

/** The app makes no triggers or views, and one that a file brings along must never run. */
export const hasCode = async (db: Db): Promise<boolean> =>
  (await db.values(sql`select 1 from sqlite_master where type not in ('table', 'index')`)).length >
  0;

/** How every table and index was declared, as a text to compare. */
export async function readShape(db: Db): Promise<string> {
  const parts = await db.values<[string]>(sql`
    select sql from sqlite_master where sql not null and name not glob 'sqlite_stat?' order by name`);
  // Versions of SQLite differ in the quotes and spaces that they write when a table is altered.
  return parts.join(";").replace(/["`\s]/g, "");
}
