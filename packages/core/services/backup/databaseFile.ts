import { isMediaPath } from "@packages/domain/backup/manifest";
import { mapInTurns } from "@packages/domain/time/giveWay";
import type { SqlConnection } from "@packages/platform/database";
import type { Ports } from "@packages/platform/ports";

import { refusal } from "../../lib/refusal";
import { readCounts } from "../../queries/backup/backupQueries";
import { hasFaults } from "../../queries/backup/databaseFaults";
import { readMediaPaths } from "../../queries/media/mediaPaths";
import { drafts } from "../../rows/draft/draftTables";
import { PARSED_COLUMNS, parseEveryValue } from "../../rows/schema/parsedColumns";
import { readShares } from "../../rows/share/shareRows";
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

/** What a database holds. Rejects unless this version of the app can work with it. */
export async function inspectDatabase(db: Db) {
  if (await hasFaults(db)) throw refusal("backup.damaged");
  for (const column of CHECKED_COLUMNS) await parseEveryValue(db, column);
  const mediaPaths = [...(await readMediaPaths(db))];
  if ((await mapInTurns(mediaPaths, isMediaPath)).includes(false)) throw refusal("backup.damaged");
  const shareIds = (await readShares(db)).map(({ id }) => id);
  return { counts: await readCounts(db), mediaPaths, shareIds };
}
