import { index, integer, primaryKey, sqliteTable, text, unique } from "drizzle-orm/sqlite-core";

import { jsonColumn } from "../../store/jsonColumn";
import { lists } from "../list/listTables";
import { tasks } from "../task/taskTables";
import { sharePayloadSchema } from "./sharePayloadSchema";

/** A link is `resuming` or `revoking` from the owner's tap until the server has answered. */
export type ShareState = "active" | "paused" | "resuming" | "revoking" | "revoked";

export const shares = sqliteTable("shares", {
  id: text("id").primaryKey(),
  /** Null for a link that has outlived its list, and is kept only to be revoked. */
  listId: text("list_id").references(() => lists.id, { onDelete: "set null" }),
  secret: text("secret").notNull(),
  state: text("state").$type<ShareState>().notNull(),
  /** The number of the latest publication that this phone has sent, whether or not it arrived. */
  seq: integer("seq").notNull().default(0),
  /**
   * The number of the latest publication that the server has confirmed; 0 until it has the list.
   */
  confirmedSeq: integer("confirmed_seq").notNull().default(0),
  /** When this phone last took in the server's view. */
  checkedAt: integer("checked_at"),
  /**
   * A restore sets `seq` back. For a link that this phone served until then, this is the `seq` that
   * it had reached: a higher one on the server shows that another phone serves the link.
   */
  seqBeforeRestore: integer("seq_before_restore"),
});

export type Share = typeof shares.$inferSelect;

const shareId = () =>
  text("share_id")
    .notNull()
    .references(() => shares.id, { onDelete: "cascade" });

/** The live ticks that this phone has made or seen. Reopening a task retracts exactly these. */
export const shareTicks = sqliteTable(
  "share_ticks",
  {
    shareId: shareId(),
    taskId: text("task_id")
      .notNull()
      .references(() => tasks.id, { onDelete: "cascade" }),
    id: text("id").notNull(),
  },
  (tick) => [
    primaryKey({ columns: [tick.taskId, tick.shareId, tick.id] }),
    index("share_ticks_by_share").on(tick.shareId, tick.id),
  ],
);

/** The outbox. A row stays until an answer of the server confirms it. */
export const shareChanges = sqliteTable(
  "share_changes",
  {
    id: text("id").primaryKey(),
    shareId: shareId(),
    payload: jsonColumn("payload", () => sharePayloadSchema).notNull(),
    sentAt: integer("sent_at"),
  },
  (change) => [unique("share_changes_once").on(change.shareId, change.payload)],
);
