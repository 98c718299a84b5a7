import type { SqlConnection } from "@packages/platform/database";

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.query("begin immediate");
  try {
    const result = await work();
    await connection.query("commit");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one that matters.
    await connection.query("rollback").catch(() => {});
    throw error;
  }
}
