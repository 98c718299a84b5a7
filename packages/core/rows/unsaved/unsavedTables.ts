import { primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { WorkKind } from "./workSchema";

export const unsavedWork = sqliteTable(
  "unsaved_work",
  {
    kind: text("kind").$type<WorkKind>().notNull(),
    /**
     * What the work belongs to: the id of a list, template or attachment, or a media path. The
     * sweep erases the work once that is gone.
     */
    subject: text("subject").notNull(),
    /** JSON, whose schema depends on the kind. */
    content: text("content").notNull(),
  },
  (work) => [primaryKey({ columns: [work.subject, work.kind] })],
);
