import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { readReminders } from "@packages/core/rows/reminder/reminderRows";
import { readSnooze } from "@packages/core/rows/reminder/snoozeRows";
import type { Moment } from "@packages/domain/time/timeZone";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTaskEdit } from "../task/useTaskEdit";
import { ReminderRow } from "./ReminderRow";

export function TaskReminderRow({ task, now }: { task: TaskDetail; now: Moment }) {
  const reminders = useLiveQuery(readReminders, task.id);
  const snooze = useLiveQuery(readSnooze, task.id) ?? null;
  const edit = useTaskEdit(task.id);
  if (task.status !== "open") return null;
  return <ReminderRow task={{ ...task, snooze }} value={reminders} now={now} onChange={edit} />;
}
