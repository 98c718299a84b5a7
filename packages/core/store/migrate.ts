import type { SqlConnection } from "@packages/platform/database";

import { refusal } from "../lib/refusal";
import { inTransaction } from "./inTransaction";
import bundled from "./migrations/bundled.json";

export const SCHEMA_VERSION = bundled.length;

/** Brings a database up to date in one transaction. SQLite's `user_version` counts the steps applied. */
export async function migrate(
  connection: SqlConnection,
  steps: string[][] = bundled,
): Promise<void> {
  const [row] = await connection.query("pragma user_version");
  const version = Number(row?.[0]);
  if (version > steps.length) throw refusal("launch.newerDatabase");

  if (version < steps.length) {
    // Rebuilding a table drops the old one, which must not cascade to its children.
    await connection.query("pragma foreign_keys = off");
    await inTransaction(connection, async () => {
      for (const statement of steps.slice(version).flat()) await connection.query(statement);
      await connection.query(`pragma user_version = ${steps.length}`);
    });
  }
  await connection.query("pragma foreign_keys = on");
  // Erased text would otherwise linger in free pages, and travel with every backup.
  await connection.query("pragma secure_delete = on");
}
