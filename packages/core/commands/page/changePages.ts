import { attachmentDraftSchema } from "@packages/domain/attachment/attachmentSchema";
import { PAGES_MAX, type Page, type PageOwner } from "@packages/domain/attachment/page";
import { needsLostPages, withoutLostValues } from "@packages/domain/payment/pageValues";
import type { Payment } from "@packages/domain/payment/paymentSchema";
import { eq } from "drizzle-orm";

import { refusal } from "../../lib/refusal";
import { readPages } from "../../queries/page/pageQueries";
import { deleteAttachments, insertAttachments } from "../../rows/attachment/attachmentRows";
import { attachments } from "../../rows/attachment/attachmentTables";
import { draftPages } from "../../rows/draft/draftTables";
import { isWaitingImage } from "../../rows/draft/waitingImage";
import { findPayment } from "../../rows/payment/paymentRows";
import { oweDateOffer, oweReading, reconsiderDateOffer } from "../../rows/reading/readingRows";
import { recordChanges } from "../../rows/task/taskHistory";
import { requireTask, touchTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";
import { setPayment } from "../payment/paymentCommands";

type Change = { pages: Page[]; added: Page[]; removed: Page[] };

async function writeDraftPages({ db }: Tx, draftId: string, { pages, added, removed }: Change) {
  for (const { id } of removed) await db.delete(draftPages).where(eq(draftPages.id, id));
  for (const page of added) await db.insert(draftPages).values({ ...page, draftId });
  for (const [position, { id }] of pages.entries())
    await db.update(draftPages).set({ position }).where(eq(draftPages.id, id));
}

async function writeTaskPages(tx: Tx, taskId: string, { pages, added, removed }: Change) {
  await touchTask(tx, taskId);
  const insert = (page: Page) =>
    insertAttachments(tx, [{ ...attachmentDraftSchema.parse({ ...page, kind: "photo" }), taskId }]);
  for (const { id } of removed) await deleteAttachments(tx, eq(attachments.id, id));
  for (const [position, page] of pages.entries()) {
    const [id = page.id] = added.includes(page) ? await insert(page) : [];
    await tx.db.update(attachments).set({ position }).where(eq(attachments.id, id));
  }
  if (added.length > 0)
    await recordChanges(tx, [{ taskId, change: { kind: "photoAdded" } }], "app");
  if (removed.length > 0) await reconsiderDateOffer(tx, taskId);
}

/**
 * A page that is taken out of a letter may have been another bill's, so its values go at once, and
 * the other pages are read for them. Where no page stays, the payment is still that of one bill.
 */
async function dropLostValues(tx: Tx, taskId: string, payment: Payment, { pages, added }: Change) {
  const paths = pages.map(({ filePath }) => filePath);
  if (pages.length === added.length || !needsLostPages(payment, paths)) return;
  if ((await requireTask(tx.db, taskId)).status !== "open") return;
  await setPayment(tx, taskId, withoutLostValues(payment, paths));
  await oweDateOffer(tx, taskId, tx.now.instant);
}

export function requireRoomFor(pageCount: number): void {
  if (pageCount > PAGES_MAX) throw refusal("page.tooMany", { max: PAGES_MAX });
}

async function writePages(
  tx: Tx,
  owner: PageOwner,
  before: Page[],
  pages: Page[],
): Promise<Change> {
  requireRoomFor(pages.length);
  const isNotIn = (others: Page[]) => (page: Page) => !others.some(({ id }) => id === page.id);
  const change = {
    pages,
    added: pages.filter(isNotIn(before)),
    removed: before.filter(isNotIn(pages)),
  };

  if ("draftId" in owner) await writeDraftPages(tx, owner.draftId, change);
  else await writeTaskPages(tx, owner.taskId, change);
  for (const { filePath, ocrLines } of change.added)
    if (!ocrLines && !isWaitingImage(filePath)) await oweReading(tx, filePath);
  return change;
}

/** What `restorePages` puts back. Only a task has a payment. */
export type PagesBefore = { pages: Page[]; payment: Payment | null };

/** Adds, removes and reorders pages, which are told apart by their ids. */
export async function changePages(
  tx: Tx,
  owner: PageOwner,
  edit: (pages: Page[]) => Page[],
): Promise<PagesBefore> {
  const pages = await readPages(tx.db, owner);
  const change = await writePages(tx, owner, pages, edit([...pages]));
  if ("draftId" in owner) return { pages, payment: null };
  const payment = await findPayment(tx.db, owner.taskId);
  if (payment && change.removed.length > 0) await dropLostValues(tx, owner.taskId, payment, change);
  return { pages, payment };
}

/** The Undo of `changePages`, and of what reading the pages has done since. */
export async function restorePages(tx: Tx, owner: PageOwner, before: PagesBefore): Promise<void> {
  await writePages(tx, owner, await readPages(tx.db, owner), before.pages);
  if ("taskId" in owner) await setPayment(tx, owner.taskId, before.payment);
}
