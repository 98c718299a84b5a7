import { type TickRequest, tickRequestSchema } from "@packages/domain/share/shareProtocol";
import type { z } from "zod";

/** With no script and no cookie, the page's address is what remembers the last tick. */
export const ownTickSchema = tickRequestSchema.pick({ itemId: true, tickId: true });
export type OwnTick = z.infer<typeof ownTickSchema>;

/** A form names an item to tick it, and also a tick to take that one back. */
export const tickFormSchema = tickRequestSchema
  .pick({ itemId: true })
  .extend({ takeBack: tickRequestSchema.shape.tickId.optional() })
  .transform(
    ({ itemId, takeBack }): TickRequest => ({
      v: 1,
      itemId,
      tickId: takeBack ?? crypto.randomUUID(),
      done: !takeBack,
    }),
  );
