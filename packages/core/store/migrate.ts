import type { SqlConnection } from "@packages/platform/database";

import { refusal } from "../lib/refusal";
import { inTransaction } from "./inTransaction";
import bundled from "./migrations/bundled.json";
import { type Query, dbOver } from "./store";

export const SCHEMA_VERSION = bundled.length;

/**
 * Brings a database up to date in one transaction. SQLite's `user_version` counts the steps applied.
 * For a database that was in use, `afterSteps` ends the transaction with what SQL can't do.
 */
export async function migrate(
  connection: SqlConnection,
  afterSteps: Query<void>,
  steps: string[][] = bundled,
): Promise<void> {
  const { query } = connection;
  const [row] = await query("pragma user_version");
  const version = Number(row?.[0]);
  if (version > steps.length) throw refusal("launch.newerDatabase");
  // Erased text would otherwise linger in free pages, and travel with every backup.
  await query("pragma secure_delete = on");

  if (version < steps.length) {
    const wasInUse = version > 0;
    // Rebuilding a table drops the old one, which must not cascade to its children.
    await query("pragma foreign_keys = off");
    // Android may give SQLite no folder for the temporary files of a large sort or a vacuum.
    await query("pragma temp_store = memory");
    await inTransaction(connection, async () => {
      for (const statement of steps.slice(version).flat()) await query(statement);
      if (wasInUse) await afterSteps(dbOver(query));
      await query(`pragma user_version = ${steps.length}`);
    });
    // This gives the freed pages back to the phone. If it fails, they are filled with later rows.
    if (wasInUse) await query("vacuum").catch(() => {});
  }
  await query("pragma foreign_keys = on");
}
