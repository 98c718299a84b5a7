import type { Instant, WallDate } from "../time/wallTime";

/** What a notification is about. `occurrence` is the due day, and null for a task without one. */
export type AlertTarget = { taskId: string; occurrence: WallDate | null };

/** Native code cancels one occurrence's notifications by this start of their ids. */
export const notificationIdPrefix = ({ taskId, occurrence }: AlertTarget): string =>
  `task_${taskId}_${occurrence ?? "undated"}_`;

export const notificationId = (target: AlertTarget, at: Instant): string =>
  `${notificationIdPrefix(target)}${at}`;

export const NOTICE_ID = "notice";
