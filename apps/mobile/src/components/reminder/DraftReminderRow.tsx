import { readDefaultReminders } from "@packages/core/rows/reminder/reminderSettings";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import type { Moment } from "@packages/domain/time/timeZone";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { ReminderRow } from "./ReminderRow";

type Props = { draft: TaskDraft; now: Moment; onChange(change: Partial<TaskDraft>): void };

const NEW_TASK = { repeatRule: null, repeatSlot: null, successorId: null, snooze: null };

export function DraftReminderRow({ draft, now, onChange }: Props) {
  const defaults = useLiveQuery(readDefaultReminders, draft.dueKind);
  return (
    <ReminderRow
      task={{ ...NEW_TASK, due: draft.due ?? null }}
      value={draft.reminders ?? defaults}
      now={now}
      onChange={onChange}
    />
  );
}
