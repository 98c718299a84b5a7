import { z } from "zod";

import { LIST_NAME_MAX } from "../list/listSchema";
import { TITLE_MAX } from "../task/taskSchema";
import { characterCount } from "../text/typedText";

export const ITEMS_MAX = 500;
export const WAIT_SECONDS = 25;

export const ERROR_STATUS = {
  malformed: 400,
  no_secret: 401,
  wrong_secret: 403,
  unknown_list: 404,
  unknown_item: 409,
  revoked: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ShareErrorCode = keyof typeof ERROR_STATUS;

const v = z.literal(1);
const id = z.guid().toLowerCase();
// Stops at the first wrong id: describing each of a megabyte of them would stall the server.
const ids = z
  .array(z.unknown())
  .refine((all) => all.every((each) => id.safeParse(each).success))
  .pipe(z.array(id));
const seq = z.int().nonnegative();

// PostgreSQL can't hold a NUL or half a surrogate pair.
const text = (max: number) =>
  z
    .string()
    .min(1)
    .refine((value) => characterCount(value) <= max && !/[\0\p{Cs}]/u.test(value));

const name = text(LIST_NAME_MAX);
const item = z.object({ id, title: text(TITLE_MAX), ticks: ids });

/** The body of the owner's PUT. */
export const publicationSchema = z.object({
  v,
  seq,
  name,
  items: z
    .array(item)
    .max(ITEMS_MAX)
    .refine((items) => new Set(items.map((each) => each.id)).size === items.length),
  retract: ids,
  /** The seq of the newest view that the owner has taken in. It asks for `removed`. */
  seenSeq: seq.optional(),
});
export type Publication = z.infer<typeof publicationSchema>;

export const tickRequestSchema = z.object({ v, itemId: id, tickId: id, done: z.boolean() });
export type TickRequest = z.infer<typeof tickRequestSchema>;

export const ownerViewSchema = z.object({
  v,
  shareId: z.string(),
  seq,
  name,
  items: z.array(item.extend({ done: z.boolean() })).max(ITEMS_MAX),
  /** Items that left the list after `seenSeq`, with the ticks that they had by then. */
  removed: z.array(item.omit({ title: true })).optional(),
  /** When each tick reached the server, by its id. Version 1.0.0 kept no times. */
  tickTimes: z.record(z.string(), z.int()).optional(),
});
export type OwnerView = z.infer<typeof ownerViewSchema>;

export type PublicItem = { id: string; title: string; done: boolean };
export type PublicView = { v: 1; shareId: string; name: string; items: PublicItem[] };

export const errorAnswerSchema = z.object({ v, shareId: z.string(), error: z.string() });
