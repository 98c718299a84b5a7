import type { Database, SqlConnection } from "@packages/platform/database";
import type { Files } from "@packages/platform/files";

// SQLite needs room for its journal, so on a full disk even a deletion fails. Reading goes on.
const WRITES_SO_FAR = "select total_changes() + schema_version from pragma_schema_version";

function fillable(connection: SqlConnection, isFull: () => boolean): SqlConnection {
  const countWrites = async () => String(await connection.query(WRITES_SO_FAR));
  let atBegin: string | null = null;
  return {
    ...connection,
    async query(sql, params) {
      if (sql.startsWith("begin")) atBegin = isFull() ? await countWrites() : null;
      if (sql === "commit" && atBegin !== null && atBegin !== (await countWrites()))
        throw new Error("database or disk is full");
      return connection.query(sql, params);
    },
  };
}

/** A database in which no change can be committed while `isFull`. */
export const fillableDatabase = (database: Database, isFull: () => boolean): Database => ({
  ...database,
  open: async () => fillable(await database.open(), isFull),
});

/** A folder that takes no new bytes while `isFull`. */
export function fillableFiles(files: Files, isFull: () => boolean): Files {
  const needingRoom =
    <Args extends unknown[], Result>(write: (...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      if (isFull()) throw new Error("ENOSPC (No space left on device)");
      return write(...args);
    };
  return {
    ...files,
    adopt: needingRoom(files.adopt),
    async openWriter(path) {
      const writer = await files.openWriter(path);
      return { ...writer, write: needingRoom(writer.write) };
    },
  };
}
