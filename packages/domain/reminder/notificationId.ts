import type { Instant } from "../time/wallTime";
import type { AlertTarget } from "./notificationBody";

/** Native code cancels one occurrence's notifications by this start of their ids. */
export const notificationIdPrefix = ({ taskId, occurrence }: AlertTarget): string =>
  `task_${taskId}_${occurrence ?? "undated"}_`;

export const notificationId = (target: AlertTarget, at: Instant): string =>
  `${notificationIdPrefix(target)}${at}`;
