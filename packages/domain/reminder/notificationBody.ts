import { z } from "zod";

import { dueTextSchema } from "../due/dueSchema";

/** What a notification is about. `occurrence` is null for a task without a due date. */
const targetSchema = z.object({ taskId: z.string(), occurrence: dueTextSchema.nullable() });
export type AlertTarget = z.infer<typeof targetSchema>;

/** The system keeps it across updates, where no migration reaches it, so a new key must be optional. */
export const notificationBodySchema = z.object({
  title: z.string(),
  text: z.string(),
  /** With a target, the notification offers Done and Snooze. */
  target: targetSchema.nullable(),
  /** Done has to open the app, for the camera. */
  needsProof: z.boolean(),
  /** The time zone whose clocks it was timed by. It keeps that time on the clock in any other. */
  zone: z.string().optional(),
});
export type NotificationBody = z.infer<typeof notificationBodySchema>;

export const packedNotificationSchema = z.object({ at: z.number(), body: notificationBodySchema });
