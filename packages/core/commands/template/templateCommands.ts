import { unticked } from "@packages/domain/step/stepSchema";
import type { FullDraft } from "@packages/domain/task/taskSchema";
import {
  TEMPLATE_ITEMS_MAX,
  type TemplateItem,
  type TemplateItemDraft,
  dueOfItem,
  templateItemsSchema,
  templateNameSchema,
} from "@packages/domain/template/templateSchema";
import { undatedPayment } from "@packages/domain/template/undatedPayment";
import { undatedRule } from "@packages/domain/template/undatedRule";
import { daysBetween } from "@packages/domain/time/wallTime";
import { eq } from "drizzle-orm";
import { v4 as newId } from "uuid";

import { refusal } from "../../lib/refusal";
import { ORDER_BY, toDoIn } from "../../queries/list/listQueries";
import { requirePro } from "../../queries/pro/proGate";
import { findTemplate } from "../../queries/template/templateQueries";
import { withParts } from "../../rows/content/taskParts";
import { selectTasks } from "../../rows/task/taskRows";
import { type Template, templates } from "../../rows/template/templateTables";
import type { Db, Tx } from "../../store/store";
import { createTasks } from "../task/createTasks";

async function openTemplate(db: Db, id: string): Promise<Template> {
  const [template] = await Promise.all([findTemplate(db, id), requirePro(db, "templates")]);
  if (!template) throw refusal("template.gone");
  return template;
}

const writeItems = (db: Db, id: string, items: TemplateItemDraft[]) =>
  db
    .update(templates)
    .set({ items: templateItemsSchema.parse(items) })
    .where(eq(templates.id, id));

export async function createTemplate(
  { db, now }: Tx,
  name: string,
  items: Omit<TemplateItemDraft, "id">[] = [],
): Promise<string> {
  await requirePro(db, "templates");
  const id = newId();
  await db.insert(templates).values({
    id,
    name: templateNameSchema.parse(name),
    items: templateItemsSchema.parse(items.map((item) => ({ ...item, id: newId() }))),
    createdAt: now.instant,
  });
  return id;
}

export async function renameTemplate({ db }: Tx, id: string, name: string): Promise<void> {
  await openTemplate(db, id);
  await db
    .update(templates)
    .set({ name: templateNameSchema.parse(name) })
    .where(eq(templates.id, id));
}

/** An item replaces the one with its id, or else is added. */
export async function saveTemplateItems(
  { db }: Tx,
  id: string,
  saved: TemplateItemDraft[],
): Promise<void> {
  const { items } = await openTemplate(db, id);
  const byId = new Map([...items, ...saved].map((item) => [item.id, item]));
  await writeItems(db, id, [...byId.values()]);
}

export async function removeTemplateItem({ db }: Tx, id: string, itemId: string): Promise<void> {
  const { items } = await openTemplate(db, id);
  const others = items.filter((item) => item.id !== itemId);
  await writeItems(db, id, others);
}

export async function deleteTemplate({ db }: Tx, id: string): Promise<void> {
  await db.delete(templates).where(eq(templates.id, id));
}

/** Creates the template's tasks, counted from today. */
export async function applyTemplate(tx: Tx, id: string): Promise<string[]> {
  const { items } = await openTemplate(tx.db, id);
  const draftOf = (item: TemplateItem): FullDraft => ({
    title: item.title,
    notes: item.notes,
    listId: item.listId,
    due: dueOfItem(item, tx.now.date),
    requireProof: item.requireProof,
    repeatRule: item.repeatRule,
    eventMinutes: null,
    reminders: item.reminders,
    attachments: [],
    place: item.place,
    steps: item.steps && unticked(item.steps),
    payment: item.payment,
  });
  return createTasks(tx, items.map(draftOf));
}

/** The list's open tasks. The earliest due date becomes the template's first day. */
export async function saveListAsTemplate(tx: Tx, listId: string, name: string) {
  const open = await selectTasks(tx.db)
    .where(toDoIn(listId, tx.now.date))
    .orderBy(ORDER_BY.manual)
    .limit(TEMPLATE_ITEMS_MAX + 1);
  if (open.length === 0) throw refusal("template.listEmpty");
  const [firstDay = tx.now.date] = open.flatMap((task) => task.due?.date ?? []).sort();
  const wholes = await withParts(tx.db, open);
  const templateId = await createTemplate(
    tx,
    name,
    wholes.map(({ due, reminders, ...content }) => ({
      ...content,
      repeatRule: undatedRule({ ...content, due }),
      payment: content.payment && undatedPayment(content.payment),
      // One that gets a date later gets the default reminders with it.
      reminders: due ? reminders : undefined,
      offsetDays: due && daysBetween(firstDay, due.date),
      time: due?.time,
    })),
  );
  return { templateId, leavesOutFiles: wholes.some((task) => task.attachments.length > 0) };
}
