import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** What the sweep means to erase: see `planErasures`. */
export const pendingErasures = sqliteTable("pending_erasures", {
  /** A media path, or a deleted task's id. */
  subject: text("subject").primaryKey(),
  noticedAt: integer("noticed_at"),
  launchId: text("launch_id"),
});

/** Media that were there before this database. Their tasks are lost, and only the user erases them. */
export const foundFiles = sqliteTable("found_files", { path: text("path").primaryKey() });
