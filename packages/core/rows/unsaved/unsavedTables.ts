import { primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { WorkKind } from "./workSchema";

export const unsavedWork = sqliteTable(
  "unsaved_work",
  {
    kind: text("kind").$type<WorkKind>().notNull(),
    /** What it is work on, and is swept away with: a list's or an attachment's id, or a media path. */
    subject: text("subject").notNull(),
    /** JSON, whose schema depends on the kind. */
    content: text("content").notNull(),
  },
  (work) => [primaryKey({ columns: [work.subject, work.kind] })],
);
