import type { Synced } from "@packages/domain/sync/mergeValues";
import { agree } from "@packages/domain/sync/syncValues";
import type { Side, SyncKind } from "@packages/domain/sync/systemItem";
import type { Instant, WallDate } from "@packages/domain/time/wallTime";
import {
  customType,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  unique,
} from "drizzle-orm/sqlite-core";

import { lists } from "../list/listTables";
import { tasks } from "../task/taskTables";

/**
 * `itemDeleted` and `taskDeleted` wait for an answer, and `removing` has had a yes. An `unlinked`
 * row stays, so that what was kept is not copied across again.
 */
export type LinkState = "linked" | "itemDeleted" | "taskDeleted" | "removing" | "unlinked";

/** The sides nearly always agree, and then their values are stored once. */
const syncedColumn = customType<{ data: Synced; driverData: string }>({
  dataType: () => "text",
  toDriver: (synced) =>
    JSON.stringify(agree(synced.app, synced.system) ? { ...synced, system: undefined } : synced),
  fromDriver(stored) {
    const { app, system = app, zone, sending } = JSON.parse(stored);
    return { app, system, zone, sending };
  },
});

const kind = () => text("kind").$type<SyncKind>().notNull();
const flag = (name: string) => integer(name, { mode: "boolean" }).notNull().default(false);

export const syncLinks = sqliteTable(
  "sync_links",
  {
    id: text("id").primaryKey(),
    kind: kind(),
    state: text("state").$type<LinkState>().notNull(),
    origin: text("origin").$type<Side>().notNull(),
    taskId: text("task_id").references(() => tasks.id, { onDelete: "set null" }),
    itemId: text("item_id").notNull(),
    occurrence: text("occurrence"),
    /** The item's id is not to be trusted. Such a link may find its item again, and deletes nothing. */
    isStray: flag("is_stray"),
    collectionId: text("collection_id").notNull(),
    collectionName: text("collection_name").notNull(),
    /** The item recurs, has invitees or is read-only. */
    isLocked: flag("is_locked"),
    /** The task is a repeat's next instance, which Undo takes back without anyone deleting it. */
    isProvisional: flag("is_provisional"),
    alertsAt: text("alerts_at", { mode: "json" }).$type<Instant[]>(),
    /** From this day on the link is read only when its item is listed or its task is edited. */
    restsFrom: text("rests_from").$type<WallDate>(),
    taskUpdatedAt: integer("task_updated_at"),
    synced: syncedColumn("synced"),
  },
  (link) => [
    unique("sync_links_by_task").on(link.taskId, link.kind),
    index("sync_links_by_item").on(link.kind, link.itemId),
    index("sync_links_by_state").on(link.state, link.kind),
  ],
);

export type Link = typeof syncLinks.$inferSelect;

/** Noted before an item is created, and kept until it is certain that there is only one. */
export const syncAttempts = sqliteTable(
  "sync_attempts",
  {
    kind: kind(),
    taskId: text("task_id").notNull(),
    synced: syncedColumn("synced").notNull(),
  },
  (attempt) => [primaryKey({ columns: [attempt.kind, attempt.taskId, attempt.synced] })],
);

export type Attempt = typeof syncAttempts.$inferSelect;

export type SyncProblem = "paused" | "denied" | "failed" | "missing";

export const syncStates = sqliteTable("sync_states", {
  kind: kind().primaryKey(),
  /** Where imports go. */
  listId: text("list_id").references(() => lists.id, { onDelete: "set null" }),
  /** Whether the system was searched for what an earlier install wrote. */
  hasSearched: flag("has_searched"),
  mayDeleteTasks: flag("may_delete_tasks"),
  mayDeleteItems: flag("may_delete_items"),
  syncedAt: integer("synced_at"),
  problem: text("problem").$type<SyncProblem>(),
});

export type SyncState = typeof syncStates.$inferSelect;
