import { z } from "zod";

import { wallDateSchema } from "../task/dueSchema";

// Swift and Kotlin read these fields by name. `npm run check:native` compares them.

export const SNAPSHOT_VERSION = 1;

export const glanceRowSchema = z.strictObject({
  taskId: z.uuid(),
  occurrence: wallDateSchema,
  title: z.string(),
  detail: z.string(),
  isLate: z.boolean(),
  /** Tomorrow's tasks are listed, but are not part of the count. */
  isCounted: z.boolean(),
  link: z.string(),
  /** Opened in place of a tick, for a task that asks for proof. */
  proofLink: z.string().nullable(),
  tickLabel: z.string(),
  notificationPrefix: z.string(),
});

export const glanceCountSchema = z.strictObject({ figure: z.string(), summary: z.string() });

/** Its times are wall times counted as if in UTC, so an entry stays right after a flight. */
export const glanceEntrySchema = z.strictObject({
  startsAt: z.number(),
  dayEndsAt: z.number(),
  rows: z.array(glanceRowSchema),
  /** The count as it is, then with one counted row ticked, with two, and so on. */
  counts: z.array(glanceCountSchema).min(1),
  /** Shown when no row is left. */
  emptyText: z.string(),
});

export const glanceLabelsSchema = z.strictObject({
  heading: z.string(),
  camera: z.string(),
  outdated: z.string(),
  liveChannel: z.string(),
  dictationReply: z.string(),
});

export const glanceSnapshotSchema = z.strictObject({
  version: z.literal(SNAPSHOT_VERSION),
  labels: glanceLabelsSchema,
  /** In order. The first has always begun, and the last never ends. */
  entries: z.array(glanceEntrySchema).min(1),
  isLive: z.boolean(),
  canDictate: z.boolean(),
  /** Actions that this snapshot reflects. Whoever receives it drops them from their inbox. */
  settledIds: z.array(z.string()),
});

export type GlanceRow = z.infer<typeof glanceRowSchema>;
export type GlanceCount = z.infer<typeof glanceCountSchema>;
export type GlanceEntry = z.infer<typeof glanceEntrySchema>;
export type GlanceSnapshot = z.infer<typeof glanceSnapshotSchema>;

/** What a surface draws: one entry, without the rows whose tick is in the inbox. */
export type GlanceFace = Pick<GlanceSnapshot, "labels"> &
  Pick<GlanceEntry, "rows" | "emptyText"> & { count: GlanceCount };
