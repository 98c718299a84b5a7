import type { TaskDraft } from "@packages/domain/task/taskSchema";
import type { Moment } from "@packages/domain/time/timeZone";

export const DraftReminderRow = (_props: {
  draft: TaskDraft;
  now: Moment;
  onChange(change: Partial<TaskDraft>): void;
}) => null; // SLOT
