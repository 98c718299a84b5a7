import { allDay } from "@packages/domain/due/due";
import { type FullDraft, TITLE_MAX } from "@packages/domain/task/taskSchema";
import { truncate } from "@packages/domain/text/typedText";
import type { WallDate } from "@packages/domain/time/wallTime";

import { readAttachments } from "../../rows/attachment/attachmentRows";
import { requireTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";
import { createTask } from "../task/createTasks";

/** A new task with the same pages. It has no payment, so that nothing is paid twice. */
export async function followUp(tx: Tx, taskId: string, date: WallDate, prefix: string) {
  const task = await requireTask(tx.db, taskId);
  const attachments = await readAttachments(tx.db, taskId);
  const title = task.title.startsWith(prefix) ? task.title : `${prefix} ${task.title}`;
  return createTask(tx, {
    title: truncate(title, TITLE_MAX),
    notes: task.notes,
    listId: task.listId,
    due: allDay(date),
    requireProof: false,
    repeatRule: null,
    eventMinutes: null,
    reminders: undefined,
    attachments: attachments.filter(({ kind }) => kind === "photo"),
    place: null,
    steps: [],
    payment: null,
  } satisfies FullDraft);
}
