import assert from "node:assert/strict";
import { mkdirSync } from "node:fs";
import { dirname, join } from "node:path";

import type { SqlValue } from "@packages/platform/database";

import { connectTo } from "../../nodeDatabase";
import { NativeError } from "../host/bridge";
import { expoModule } from "../host/define";
import { SharedObject } from "../host/expoClasses";
import { pathOf } from "./fileUris";

/** Runs `work` unless one of the things that it uses is closed, and words SQLite's errors. */
async function using<Result>(resources: { isClosed: boolean }[], work: () => Result) {
  if (resources.some(({ isClosed }) => isClosed))
    throw new NativeError("ERR_ACCESS_CLOSED_RESOURCE", "Access to closed resource");
  try {
    return await work();
  } catch (error) {
    const { rawCode, message } = error as Error & { rawCode?: number };
    throw new NativeError("ERR_INTERNAL_SQLITE_ERROR", `Error code ${rawCode}: ${message}`);
  }
}

export default expoModule("ExpoSQLite", (phone, app) => {
  // iOS binds every number as a double. Android binds a whole one as an integer.
  const bound = (value: SqlValue) =>
    phone.platform === "android" && Number.isInteger(value) ? BigInt(Number(value)) : value;

  class NativeDatabase extends SharedObject {
    isClosed = false;
    readonly file: string;
    readonly connection: ReturnType<typeof connectTo>;

    constructor(path: string) {
      super();
      this.file = pathOf(path);
      this.connection = connectTo(this.file, "");
      app.onStop(() => this.isClosed || this.connection.close());
    }
    async initAsync() {}
    prepareAsync(statement: NativeStatement, sql: string) {
      return using([this, statement], () => {
        statement.sql = sql;
        statement.columns = this.connection.columnsOf(sql);
      });
    }
    async closeAsync() {
      await using([this], this.connection.close);
      this.isClosed = true;
    }
  }

  class NativeStatement extends SharedObject {
    isClosed = false;
    sql = "";
    columns: string[] = [];
    #unread: unknown[][] = [];

    runAsync(database: NativeDatabase, params: object, blobs: object, isPositional: boolean) {
      assert(isPositional && Object.keys(blobs).length === 0, "Only plain values are bound here");
      return using([database, this], async () => {
        const { query } = database.connection;
        this.#unread = await query(this.sql, Object.values(params).map(bound) as SqlValue[]);
        return { firstRowValues: this.#unread.shift() ?? [] };
      });
    }
    stepAsync(database: NativeDatabase) {
      return using([database, this], () => this.#unread.shift() ?? null);
    }
    getAllAsync(database: NativeDatabase) {
      return using([database, this], () => this.#unread.splice(0));
    }
    getColumnNamesAsync() {
      return using([this], () => this.columns);
    }
    finalizeAsync(database: NativeDatabase) {
      return using([database, this], () => {
        this.isClosed = true;
      });
    }
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: join(phone.folders.documents, "SQLite"),
    bundledExtensions: {},
    ensureDatabasePathExistsAsync: async (path: string) =>
      void mkdirSync(dirname(pathOf(path)), { recursive: true }),
    backupDatabaseAsync: (to: NativeDatabase, _schema: string, from: NativeDatabase) =>
      using([to, from], () => to.connection.replaceFrom(from.file)),
  };
});
