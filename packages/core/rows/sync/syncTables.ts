import { type Synced, instantsSchema, syncedSchema } from "@packages/domain/sync/syncedSchema";
import { agree } from "@packages/domain/sync/syncValues";
import type { Side, SyncKind } from "@packages/domain/sync/systemItem";
import type { WallDate } from "@packages/domain/time/wallTime";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jsonColumn } from "../../store/jsonColumn";
import { lists } from "../list/listTables";

/**
 * `itemDeleted` and `taskDeleted` wait for an answer, and `removing` has had a yes. An `unlinked`
 * row stays, so that what was kept is not copied across again.
 */
export type LinkState = "linked" | "itemDeleted" | "taskDeleted" | "removing" | "unlinked";

/** The sides nearly always agree, and then their values are stored once. */
const withoutAgreeingSide = (synced: Synced) =>
  agree(synced.app, synced.system) ? { ...synced, system: undefined } : synced;

const kind = () => text("kind").$type<SyncKind>().notNull();
const flag = (name: string) => integer(name, { mode: "boolean" }).notNull().default(false);

export const syncLinks = sqliteTable(
  "sync_links",
  {
    kind: kind(),
    state: text("state").$type<LinkState>().notNull(),
    origin: text("origin").$type<Side>().notNull(),
    /** No foreign key, since a link outlasts its task. */
    taskId: text("task_id").notNull(),
    itemId: text("item_id").notNull(),
    occurrence: text("occurrence"),
    /** From the item's mark. */
    stamp: text("stamp"),
    /** What this phone last had the mark say, so that two phones don't overwrite it in turn. */
    repeat: text("repeat"),
    itemCreatedAt: integer("item_created_at"),
    /** The item's id is not to be trusted. Such a link may find its item again, and deletes nothing unasked. */
    isStray: flag("is_stray"),
    collectionId: text("collection_id").notNull(),
    collectionName: text("collection_name").notNull(),
    /** The item recurs, has invitees or is read-only. */
    isLocked: flag("is_locked"),
    /** The task is a repeat's next instance, which Undo takes back without anyone deleting it. */
    isProvisional: flag("is_provisional"),
    alertsAt: jsonColumn("alerts_at", () => instantsSchema),
    /** From this day on the link is read only when its item is listed or its task is edited. */
    restsFrom: text("rests_from").$type<WallDate>(),
    taskUpdatedAt: integer("task_updated_at"),
    synced: jsonColumn("synced", () => syncedSchema, withoutAgreeingSide),
  },
  (link) => [
    primaryKey({ columns: [link.taskId, link.kind] }),
    index("sync_links_by_item").on(link.kind, link.itemId),
    index("sync_links_by_state").on(link.state, link.kind),
  ],
);

export type Link = typeof syncLinks.$inferSelect;

export type SyncProblem = "paused" | "denied" | "failed" | "missing";

export const syncStates = sqliteTable("sync_states", {
  kind: kind().primaryKey(),
  /** Where imports go. */
  listId: text("list_id").references(() => lists.id, { onDelete: "set null" }),
  /** Every item that the app wrote is accounted for. Until then, each run searches. */
  knowsItems: flag("knows_items"),
  mayDeleteTasks: flag("may_delete_tasks"),
  mayDeleteItems: flag("may_delete_items"),
  syncedAt: integer("synced_at"),
  problem: text("problem").$type<SyncProblem>(),
});

export type SyncState = typeof syncStates.$inferSelect;
