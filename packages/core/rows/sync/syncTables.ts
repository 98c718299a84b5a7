import type { Link, LinkState } from "@packages/domain/sync/link";
import { type Synced, instantsSchema, syncedSchema } from "@packages/domain/sync/syncedSchema";
import { agree } from "@packages/domain/sync/syncValues";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import type { WallDate } from "@packages/domain/time/wallTime";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jsonColumn } from "../../store/jsonColumn";
import { lists } from "../list/listTables";

/** The sides nearly always agree, and then their values are stored once. */
const withoutAgreeingSide = (synced: Synced) =>
  agree(synced.app, synced.system) ? { ...synced, system: undefined } : synced;

const kind = () => text("kind").$type<SyncKind>().notNull();
const flag = (name: string) => integer(name, { mode: "boolean" }).notNull().default(false);

/** `Link` says what each column holds. */
export const syncLinks = sqliteTable(
  "sync_links",
  {
    kind: kind(),
    state: text("state").$type<LinkState>().notNull(),
    origin: text("origin").$type<Link["origin"]>().notNull(),
    /** No foreign key, since a link outlasts its task. */
    taskId: text("task_id").notNull(),
    itemId: text("item_id").notNull(),
    occurrence: text("occurrence"),
    stamp: text("stamp"),
    repeat: text("repeat"),
    itemCreatedAt: integer("item_created_at"),
    collectionId: text("collection_id").notNull(),
    collectionName: text("collection_name").notNull(),
    isLocked: flag("is_locked"),
    isProvisional: flag("is_provisional"),
    alertsAt: jsonColumn("alerts_at", () => instantsSchema),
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

export type SyncProblem = "paused" | "denied" | "failed" | "missing";

export const syncStates = sqliteTable("sync_states", {
  kind: kind().primaryKey(),
  /** Where imports go. */
  listId: text("list_id").references(() => lists.id, { onDelete: "set null" }),
  /** Every item that the app wrote is accounted for. Until then, each run searches. */
  knowsItems: flag("knows_items"),
  mayDeleteTasks: flag("may_delete_tasks"),
  mayDeleteImportedTasks: flag("may_delete_imported_tasks"),
  mayDeleteItems: flag("may_delete_items"),
  mayDeleteUsersItems: flag("may_delete_users_items"),
  syncedAt: integer("synced_at"),
  problem: text("problem").$type<SyncProblem>(),
});

export type SyncState = typeof syncStates.$inferSelect;
