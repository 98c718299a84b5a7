import { type PostgresJsDatabase, drizzle } from "drizzle-orm/postgres-js";
import postgres, { type Sql } from "postgres";

const DEADLINE_SECONDS = 4;

export const connect = (url: string, connections: number): Sql =>
  postgres(url, {
    max: connections,
    connect_timeout: DEADLINE_SECONDS,
    // The default grows to 20 s, which would outlast the outage.
    backoff: () => 0.1 + Math.random() * 0.2,
    // A connection that is cut during this look-up would end the process, and no column needs it.
    fetch_types: false,
    onnotice: () => {},
  });

type Db = PostgresJsDatabase & { $client: Sql };

export function openDatabase(url: string) {
  const newPool = () => drizzle(connect(url, 8));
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
