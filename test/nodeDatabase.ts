import type { Database } from "@packages/platform/database";
import Sqlite from "libsql";

/** Real SQLite, in a file. */
export function createNodeDatabase(path: string): Database {
  return {
    async open() {
      const sqlite = new Sqlite(path);
      return {
        async query(sql, params = []) {
          const statement = sqlite.prepare(sql);
          if (statement.columns().length > 0) return statement.raw(true).all(params) as unknown[][];
          statement.run(params);
          return [];
        },
        close: async () => void sqlite.close(),
      };
    },
  };
}
