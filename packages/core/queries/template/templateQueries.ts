import { desc, eq, sql } from "drizzle-orm";

import { readLists } from "../../rows/list/listRows";
import { type Template, templates } from "../../rows/template/templateTables";
import type { Db } from "../../store/store";

/** Newest first. */
export const readTemplates = (db: Db, limit: number) =>
  db
    .select({
      id: templates.id,
      name: templates.name,
      itemCount: sql<number>`json_array_length(${templates.items})`,
    })
    .from(templates)
    .orderBy(desc(templates.createdAt))
    .limit(limit);

export type TemplateSummary = Awaited<ReturnType<typeof readTemplates>>[number];

export async function findTemplate(db: Db, id: string): Promise<Template | null> {
  const [template] = await db.select().from(templates).where(eq(templates.id, id));
  return template ?? null;
}

/** Each item comes with the list that its task will go to: the Inbox, where its own is gone. */
export async function readTemplateDetail(db: Db, id: string) {
  const [template, lists] = await Promise.all([findTemplate(db, id), readLists(db)]);
  if (!template) return null;
  const inbox = lists.find((list) => list.isInbox);
  const items = template.items.flatMap((item) => {
    const list = lists.find((each) => each.id === item.listId) ?? inbox;
    return list ? { ...item, listId: list.id, list } : [];
  });
  return { ...template, items };
}
