import { type PostgresJsDatabase, drizzle } from "drizzle-orm/postgres-js";
import postgres, { type Sql } from "postgres";

const DEADLINE_SECONDS = 4;

export const connect = (url: string, connections: number): Sql =>
  postgres(url, {
    max: connections,
    connect_timeout: DEADLINE_SECONDS,
    keep_alive: 10,
    // The default grows to 20 s, which would outlast the outage.
    backoff: () => 0.1 + Math.random() * 0.2,
    // A connection that is cut during this look-up would end the process, and no column needs it.
    fetch_types: false,
    onnotice: () => {},
  });

type Db = PostgresJsDatabase & { $client: Sql };

/** `onNotice` gets the channel's notifications, and null after a gap in which some may be missed. */
export function openDatabase(
  url: string,
  channel: string,
  onNotice: (text: string | null) => void,
) {
  function newPool(): Db {
    const sql = connect(url, 8);
    // postgres.js keeps trying to listen after a failure.
    sql.listen(channel, onNotice, () => onNotice(null)).catch(() => {});
    return drizzle(sql);
  }
  let db = newPool();

  return {
    /**
     * Runs statements within a deadline. Connections that have gone silent would block the pool
     * until TCP gives up, minutes later, so the pool is replaced, which fails all that waits on it.
     */
    run: <Result>(work: (db: Db) => PromiseLike<Result>) =>
      new Promise<Result>((resolve, reject) => {
        const used = db;
        const deadline = setTimeout(() => {
          reject(Object.assign(new Error("PostgreSQL did not answer"), { code: "NO_ANSWER" }));
          if (db === used) db = newPool();
          void used.$client.end({ timeout: 0 });
        }, DEADLINE_SECONDS * 1000);
        Promise.resolve(used)
          .then(work)
          .then(resolve, reject)
          .finally(() => clearTimeout(deadline));
      }),
    close: () => db.$client.end({ timeout: 1 }),
  };
}
