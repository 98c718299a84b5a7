import { isMediaPath } from "@packages/domain/backup/manifest";
import { INBOX_ID } from "@packages/domain/list/builtIns";
import type { SqlConnection } from "@packages/platform/database";
import type { Ports } from "@packages/platform/ports";
import { sql } from "drizzle-orm";

import { refusal } from "../../lib/refusal";
import { readCounts } from "../../queries/backup/backupQueries";
import { readMediaPaths } from "../../queries/media/mediaPaths";
import { drafts } from "../../rows/draft/draftTables";
import { lists } from "../../rows/list/listTables";
import { PARSED_COLUMNS, parseEveryValue } from "../../rows/schema/parsedColumns";
import { settings } from "../../rows/settings/settingTables";
import { tasks } from "../../rows/task/taskTables";
import { SCHEMA_VERSION } from "../../store/migrate";
import { type Db, type Store, createStore } from "../../store/store";

/** Opens a database in the app's folder for the length of `work`. */
export async function withDatabaseFile<Result>(
  { database, clock }: Ports,
  path: string,
  work: (store: Store, connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await database.openFile(path);
  const store = createStore(connection, clock);
  return work(store, connection).finally(store.close);
}

// A restore keeps the phone's own drafts, so one in the file can do no harm.
const CHECKED_COLUMNS = PARSED_COLUMNS.filter((column) => column.table !== drafts);

// Queries that find no row in a healthy database. The later ones look for values that would crash a
// screen.
const FAULTS = [
  sql`select 1 from pragma_user_version where user_version <> ${SCHEMA_VERSION}`,
  sql`select 1 from pragma_integrity_check where integrity_check <> 'ok'`,
  sql`select 1 from pragma_foreign_key_check`,
  sql`select 1 where ${INBOX_ID} not in (select ${lists.id} from ${lists} where ${lists.isInbox})`,
  sql`select 1 from ${lists} where typeof(${lists.name}) <> 'text' or ${lists.name} = '' or ${lists.colorHex} not glob '#*'`,
  sql`select 1 from ${tasks} where typeof(${tasks.title}) <> 'text'
    or ${tasks.status} not in ('open', 'done', 'deleted')
    or date(${tasks.due}) is not substr(${tasks.due}, 1, 10)`,
  sql`select 1 from ${settings} where not json_valid(${settings.value})`,
];

/** What a database holds. Rejects unless this version of the app can work with it. */
export async function inspectDatabase(db: Db) {
  for (const fault of FAULTS)
    if ((await db.values(sql`${fault} limit 1`)).length > 0) throw refusal("backup.damaged");
  for (const column of CHECKED_COLUMNS) await parseEveryValue(db, column);
  const mediaPaths = [...(await readMediaPaths(db))];
  if (!mediaPaths.every(isMediaPath)) throw refusal("backup.damaged");
  return { counts: await readCounts(db), mediaPaths };
}

/** Every table, column, index and trigger, as a text to compare. */
export async function readShape(db: Db): Promise<string> {
  const parts = await db.values(sql`
    select part.type, part.name, field.name
    from sqlite_master part left join pragma_table_info(part.name) field
    where part.name not like 'sqlite%' order by 1, 2, 3`);
  return JSON.stringify(parts);
}
