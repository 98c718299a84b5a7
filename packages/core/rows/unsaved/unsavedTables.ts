import type { Mark } from "@packages/domain/markup/markupSchema";
import type { Block } from "@packages/domain/split/splitBlocks";
import { primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** What each editor and quick-add field needs to carry on where it was. */
export type Work = {
  markup: Mark[];
  split: { blocks: Block[]; listId?: string };
  todayField: string;
  calendarField: string;
  listField: string;
};
export type WorkKind = keyof Work;

export const unsavedWork = sqliteTable(
  "unsaved_work",
  {
    kind: text("kind").$type<WorkKind>().notNull(),
    /** What it is work on, and is swept away with: a list's or an attachment's id, or a media path. */
    subject: text("subject").notNull(),
    content: text("content", { mode: "json" }).notNull(),
  },
  (work) => [primaryKey({ columns: [work.subject, work.kind] })],
);
