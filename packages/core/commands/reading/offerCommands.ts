import { type Due, isSameDue } from "@packages/domain/due/due";
import type { DueKind } from "@packages/domain/reminder/reminderSet";
import type { RepeatRule } from "@packages/domain/repeat/repeatRule";
import { eq } from "drizzle-orm";

import { dropDateOffer } from "../../rows/reading/readingRows";
import { dateOffers } from "../../rows/reading/readingTables";
import { findTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";
import { giveDocumentReminders } from "../reminder/giveDefaultReminders";
import { editTask } from "../task/editTask";

/** Gives the offer that it took, if one was waiting. */
export async function takeOfferedDate(tx: Tx, taskId: string) {
  const [offer] = await tx.db.select().from(dateOffers).where(eq(dateOffers.taskId, taskId));
  if (!offer?.due) return null;
  await dropDateOffer(tx, taskId);
  await editTask(tx, taskId, { due: offer.due });
  return { due: offer.due, since: offer.since };
}

type Schedule = { due: Due; repeatRule?: RepeatRule | null; kind?: DueKind };

/** Adds a date's repeat and a document's reminders, unless the task has moved on from that date. */
export async function completeSchedule(tx: Tx, taskId: string, schedule: Schedule): Promise<void> {
  const { due, repeatRule, kind } = schedule;
  const task = await findTask(tx.db, taskId);
  if (task?.status !== "open" || !isSameDue(task.due, due)) return;
  if (repeatRule && !task.repeatRule) await editTask(tx, taskId, { repeatRule });
  if (kind) await giveDocumentReminders(tx, taskId, kind);
}
