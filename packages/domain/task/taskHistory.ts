import { z } from "zod";

import { dueSchema } from "../due/dueSchema";

/** Who asked for a change. */
export type ChangeSource =
  "app" | "notification" | "widget" | "watch" | "shortcut" | "link" | "sync";

export const taskChangeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["created", "completed", "reopened", "deleted", "restored"]) }),
  z.object({ kind: z.enum(["renamed", "moved", "repeated", "repeatSet", "repeatEnded"]) }),
  z.object({ kind: z.enum(["photoAdded", "proofPhotoAdded", "voiceMemoAdded"]) }),
  z.object({ kind: z.enum(["rescheduled", "postponed", "skipped"]), due: dueSchema.nullable() }),
]);
export type TaskChange = z.infer<typeof taskChangeSchema>;
