import { EventEmitter } from "node:events";

import { serviceDays } from "@infra/drizzle/schema/serviceDays";
import { sharedLists } from "@infra/drizzle/schema/sharedLists";
import { and, eq, inArray, isNotNull, lt, sql, sum } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { openDatabase } from "../../infra/database";
import { migrateDatabase } from "../../infra/migrateDatabase";
import { batchByKey } from "../../lib/batchByKey";
import { logFailure } from "../../lib/logFailure";
import { shareError } from "../../lib/shareError";
import type { ShareRepository, StoredList } from "./shareRepository";

const CHANNEL = "shared_list_changes";
const CACHED_ITEMS_AND_TICKS = 250_000;
const ERASED_AT_ONCE = 200;

// Notifying from RETURNING keeps a write to one statement, so a copy that dies holds no lock.
const notification = { notified: sql`pg_notify(${CHANNEL}, ${sharedLists.shareId})` };
const serviceDay = sql<number>`(select coalesce(max(${serviceDays.number}), 0) from ${serviceDays})`;

export async function openPostgresRepository(url: string): Promise<ShareRepository> {
  await migrateDatabase(url);
  const changes = new EventEmitter();
  const database = openDatabase(url, CHANNEL, (shareId) => changes.emit("change", shareId));
  const run: typeof database.run = (work) =>
    database.run(work).catch((error) => {
      logFailure("The database", error);
      throw shareError("unavailable", 1);
    });

  const cache = new LRUCache<string, StoredList>({
    maxSize: CACHED_ITEMS_AND_TICKS,
    // A list's rendered answers weigh about as much as 25 items, even when it is empty.
    sizeCalculation: ({ list }) => 25 + (list ? list.items.length + list.ticks.length : 0),
  });

  // The cache is never trusted on its own: one query checks the revisions of all the lists that
  // requests are waiting for, and carries only those that have changed.
  const findTogether = batchByKey(async (_all, shareIds: string[]) => {
    const held = new Map(shareIds.map((shareId) => [shareId, cache.get(shareId)]));
    const revisions = JSON.stringify(
      Object.fromEntries([...held].map(([shareId, stored]) => [shareId, stored?.revision ?? null])),
    );
    // Drizzle can't make postgres.js prepare a statement, which would double the round trips.
    const rows = await run(
      ({ $client }) => $client`
        select share_id, secret_hash, revision, touched_at,
          case when revision = (${revisions}::jsonb ->> share_id)::uuid then null else list end as list
        from shared_lists
        where share_id = any(array(select jsonb_object_keys(${revisions}::jsonb)))`,
    );
    const found = new Map<string, StoredList>();
    rows.forEach(({ share_id, secret_hash, revision, touched_at, list }) => {
      const cached = held.get(share_id);
      const stored =
        cached && cached.revision === revision
          ? cached
          : { secretHash: secret_hash, list, revision, touchedAt: new Date(touched_at) };
      cache.set(share_id, stored);
      found.set(share_id, stored);
    });
    return shareIds.map((shareId) => found.get(shareId) ?? null);
  });

  async function eraseUntouchedSince(time: Date, day: number): Promise<void> {
    const erased = await run((db) => {
      const untouched = db
        .select({ shareId: sharedLists.shareId })
        .from(sharedLists)
        .where(
          and(
            isNotNull(sharedLists.list),
            lt(sharedLists.touchedAt, time),
            lt(sharedLists.touchedDay, day),
          ),
        )
        .limit(ERASED_AT_ONCE)
        .for("update", { skipLocked: true });
      return db
        .update(sharedLists)
        .set({ list: null, revision: crypto.randomUUID() })
        .where(inArray(sharedLists.shareId, untouched))
        .returning(notification);
    });
    if (erased.length >= ERASED_AT_ONCE) await eraseUntouchedSince(time, day);
  }

  return {
    find: (shareId) => findTogether("all", shareId),

    async replace(shareId, expected, next) {
      const row = { ...next, touchedDay: serviceDay };
      const written = await run((db) =>
        expected === null
          ? db
              .insert(sharedLists)
              .values({ shareId, ...row })
              .onConflictDoNothing()
              .returning(notification)
          : db
              .update(sharedLists)
              .set(row)
              .where(and(eq(sharedLists.shareId, shareId), eq(sharedLists.revision, expected)))
              .returning(notification),
      );
      if (written.length > 0) cache.set(shareId, next);
      return written.length > 0;
    },

    countServiceDay: (date) =>
      run(async (db) => {
        await db
          .insert(serviceDays)
          .values({ number: sql`${serviceDay} + 1`, date })
          .onConflictDoNothing();
        return db.$count(serviceDays);
      }),

    async totalBytes() {
      const [total] = await run((db) =>
        db.select({ bytes: sum(sharedLists.bytes) }).from(sharedLists),
      );
      return Number(total?.bytes ?? 0);
    },

    eraseUntouchedSince,
    onChange: (listener) => void changes.on("change", listener),
    close: database.close,
  };
}
