import { createList } from "@packages/core/commands/list/createList";
import { createTasks } from "@packages/core/commands/task/createTasks";
import { updateTasks } from "@packages/core/rows/task/taskRows";
import type { Tx } from "@packages/core/store/store";
import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import { INBOX_ID, PRESET_COLORS } from "@packages/domain/list/builtIns";
import { DAY_MS, addDays } from "@packages/domain/time/wallTime";
import { sql } from "drizzle-orm";

const VERBS = [
  "Pay",
  "Call",
  "Renew",
  "Book",
  "Return",
  "Check",
  "Order",
  "Sign",
  "Collect",
  "Cancel",
  "File",
];
const THINGS = [
  "the water bill",
  "the dentist",
  "the passport",
  "the car service",
  "library books",
  "the smoke alarm",
  "school photos",
  "the tax form",
  "the prescription",
  "the gym contract",
  "the café voucher",
  "winter tyres",
  "the lease",
];
const LETTER =
  "Dear customer, thank you for your recent order. Your account shows the amount below, which is payable within the period that we agreed. ".repeat(
    8,
  );
const HISTORY_MS = 730 * DAY_MS;

const pick = <Item>(items: Item[], index: number) => items[index % items.length] as Item;

/**
 * The same years of use on every run: one task in five is open, due from a month ago to five
 * months ahead, and one in five has a photo with a letter's text. 10,000 tasks come in 50 lists.
 */
export async function addManyTasks(
  tx: Tx,
  count: number,
  photos: AttachmentDraft[],
): Promise<void> {
  const listIds = [INBOX_ID];
  while (listIds.length < Math.min(50, Math.max(5, count / 200))) {
    listIds.push(
      await createList(tx, {
        name: `List ${listIds.length}`,
        colorHex: pick(Object.values(PRESET_COLORS), listIds.length),
      }),
    );
  }

  const drafts = Array.from({ length: count }, (_, index) => {
    // The first few are overdue or due soon, so that Today fills the screen at any size.
    const days = index < 16 ? (index % 3) - 1 : ((index * 37) % 180) - 30;
    const time = index % 3 === 0 ? `${10 + (index % 9)}:30` : null;
    return {
      id: crypto.randomUUID(),
      title: `${pick(VERBS, index)} ${pick(THINGS, index)} ${index + 1}`,
      listId: pick(listIds, index + Math.floor(index / 7)),
      due: index % 4 === 3 ? null : { date: addDays(tx.now.date, days), time },
      attachments:
        index % 5 === 0 && photos.length > 0
          ? [{ ...pick(photos, index), ocrText: `Reference ${index}\n${LETTER}` }]
          : [],
    };
  });
  await createTasks(tx, drafts);
  const completedAt = sql`${tx.now.instant} - (rowid * 7919 % ${count}) * ${Math.floor(HISTORY_MS / count)}`;
  await updateTasks(tx, drafts.slice(count / 5), { status: "done", completedAt });
}
