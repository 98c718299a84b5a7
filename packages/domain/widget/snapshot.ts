import { z } from "zod";

import { dueTextSchema } from "../due/dueSchema";

// Swift and Kotlin read these fields by name. `npm run check:native` compares them.

export const SNAPSHOT_VERSION = 1;

export const widgetRowSchema = z.strictObject({
  taskId: z.uuid(),
  occurrence: dueTextSchema,
  title: z.string(),
  detail: z.string(),
  isLate: z.boolean(),
  /** Whether its tick lowers the count. It doesn't for tomorrow's, or if another row takes its place. */
  isCounted: z.boolean(),
  link: z.string(),
  /** Opened in place of a tick, for a task that asks for proof. */
  proofLink: z.string().nullable(),
  tickLabel: z.string(),
  notificationPrefix: z.string(),
});

export const widgetCountSchema = z.strictObject({ figure: z.string(), summary: z.string() });

/** Its times are wall times counted as if in UTC, so an entry stays right after a flight. */
export const widgetEntrySchema = z.strictObject({
  startsAt: z.number(),
  dayEndsAt: z.number(),
  rows: z.array(widgetRowSchema),
  /** The count as it is, then with one counted row ticked, with two, and so on. */
  counts: z.array(widgetCountSchema).min(1),
  /** Shown when no row is left. */
  emptyText: z.string(),
});

export const widgetLabelsSchema = z.strictObject({
  heading: z.string(),
  camera: z.string(),
  outdated: z.string(),
  liveChannel: z.string(),
  dictationReply: z.string(),
});

export const widgetSnapshotSchema = z.strictObject({
  version: z.literal(SNAPSHOT_VERSION),
  labels: widgetLabelsSchema,
  /** In order. The first has always begun, and the last never ends. */
  entries: z.array(widgetEntrySchema).min(1),
  isLive: z.boolean(),
  canDictate: z.boolean(),
  /** Actions that this snapshot reflects. Whoever receives it drops them from their inbox. */
  settledIds: z.array(z.string()),
});

export type WidgetRow = z.infer<typeof widgetRowSchema>;
export type WidgetCount = z.infer<typeof widgetCountSchema>;
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

/** What a surface draws: one entry, with each task's first row whose tick is not in the inbox. */
export type WidgetFace = Pick<WidgetSnapshot, "labels"> &
  Pick<WidgetEntry, "rows" | "emptyText"> & { count: WidgetCount };
