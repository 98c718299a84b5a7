import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import type { Clock } from "@packages/platform/clock";
import type { SqlConnection } from "@packages/platform/database";
import { type SqliteRemoteDatabase, drizzle } from "drizzle-orm/sqlite-proxy";

import { createEmitter } from "../lib/emitter";
import { createReadWriteLock } from "../lib/readWriteLock";
import { type Changes, createChanges } from "./changes";
import { inTransaction } from "./inTransaction";

export type Db = SqliteRemoteDatabase;
/** What a command works with: one open transaction, and one "now" for all of it. */
export type Tx = { db: Db; now: Moment; changed: Changes };
export type Query<Result> = (db: Db) => Promise<Result>;
export type Command<Result> = (tx: Tx) => Promise<Result>;
/** Runs after each command, in its transaction, to bring derived rows in step with `tx.changed`. */
export type Reaction = Command<void>;
export type Store = ReturnType<typeof createStore>;

// Drizzle quotes every table name and sends values as parameters, so its SQL shows which tables it uses.
const TABLES_READ = /\b(?:from|join) "(\w+)"/g;
const TABLES_WRITTEN = /\b(?:insert into|update|delete from) "(\w+)"/g;

export const currentMoment = (clock: Clock): Moment => momentAt(clock.now(), clock.timeZone());

export const dbOver = (query: SqlConnection["query"]): Db =>
  drizzle(async (sql, params, method) => {
    const rows = await query(sql, params);
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });

export function createStore(connection: SqlConnection, clock: Clock, reactions: Reaction[] = []) {
  const lock = createReadWriteLock();
  const changes = createEmitter<ReadonlySet<string>>();

  const recordingDb = (pattern: RegExp, tables: Set<string>): Db =>
    dbOver((sql, params) => {
      for (const [, table] of sql.matchAll(pattern)) if (table) tables.add(table);
      return connection.query(sql, params);
    });

  return {
    /** Sees one committed state. The names of the tables that it read are added to `tables`. */
    read: <Result>(query: Query<Result>, tables = new Set<string>()) =>
      lock.shared(() => query(recordingDb(TABLES_READ, tables))),

    /** Runs a command as one transaction. It must not wait for another `read` or `write`. */
    async write<Result>(command: Command<Result>): Promise<Result> {
      const tables = new Set<string>();
      const db = recordingDb(TABLES_WRITTEN, tables);
      const result = await lock.exclusive(() =>
        inTransaction(connection, async () => {
          const tx = { db, now: currentMoment(clock), changed: createChanges() };
          const outcome = await command(tx);
          for (const react of reactions) await react(tx);
          return outcome;
        }),
      );
      if (tables.size > 0) changes.emit(tables);
      return result;
    },

    /** Waits for the reads and writes that have been asked for so far. */
    settled: () => lock.exclusive(async () => {}),

    /** Saves one committed state as a database file. */
    copyTo: (path: string) => lock.exclusive(() => connection.copyTo(path)),

    /**
     * Takes on all the content of a database file that has the same tables, in one step.
     * `prepare` sees the last state before it: no write comes between the two.
     */
    async replaceFrom(path: string, prepare: Query<void>): Promise<void> {
      const tables = await lock.exclusive(async () => {
        const names = await connection.query("select name from sqlite_master where type = 'table'");
        await prepare(recordingDb(TABLES_READ, new Set()));
        await connection.replaceFrom(path);
        return new Set(names.map(([name]) => String(name)));
      });
      changes.emit(tables);
    },

    onChange: changes.subscribe,
    close: () => lock.exclusive(() => connection.close()),
  };
}
