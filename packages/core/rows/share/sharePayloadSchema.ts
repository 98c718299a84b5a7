import { z } from "zod";

/** Tick ids. With neither kind, a change says only that the name, titles or order may differ. */
export const sharePayloadSchema = z.object({
  ticks: z.array(z.string()),
  retract: z.array(z.string()),
});
export type SharePayload = z.infer<typeof sharePayloadSchema>;
