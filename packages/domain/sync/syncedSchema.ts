import { z } from "zod";

// As the other side gave them, so they need not keep to a task's limits.
const syncValuesSchema = z.object({
  title: z.string(),
  notes: z.string(),
  due: z.object({ date: z.string(), time: z.string().nullable() }).nullable(),
  isDone: z.boolean(),
});

/**
 * The last synced values. Each side has its own, because they can rightly differ: the system
 * rewrites text, a locked event takes no edit, and a task keeps its wall time on a journey.
 */
export const syncedSchema = z
  .object({
    app: syncValuesSchema,
    /** Not stored when it is the same as `app`. */
    system: syncValuesSchema.optional(),
    /** The zone in which `system` was read. */
    zone: z.string(),
    /** What the system is still to be told, or was told just before a crash. */
    sending: syncValuesSchema.partial(),
  })
  .transform(({ app, system = app, zone, sending }) => ({ app, system, zone, sending }));
export type Synced = z.infer<typeof syncedSchema>;

export const instantsSchema = z.array(z.number());
