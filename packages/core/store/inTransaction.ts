import type { SqlConnection } from "@packages/platform/database";

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  const begin = () => connection.query("begin immediate");
  // On a full disk SQLite has rolled back already, and the first error is the one that matters.
  const rollBack = () => connection.query("rollback").catch(() => {});

  // A transaction whose rollback failed too is still open, and would block every later one.
  await begin().catch(() => rollBack().then(begin));
  try {
    const result = await work();
    await connection.query("commit");
    return result;
  } catch (error) {
    await rollBack();
    throw error;
  }
}
