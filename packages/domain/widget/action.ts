import { z } from "zod";

import { dueTextSchema } from "../due/dueSchema";
import { parseJson } from "../text/parseJson";

const tappedAt = z.int().nonnegative();

export const tickActionSchema = z.object({
  kind: z.literal("tick"),
  at: tappedAt,
  source: z.enum(["widget", "watch"]),
  taskId: z.uuid(),
  occurrence: dueTextSchema,
});

export const addActionSchema = z.object({
  kind: z.literal("add"),
  at: tappedAt,
  text: z.string(),
});

const actionSchema = z.discriminatedUnion("kind", [tickActionSchema, addActionSchema]);

export type TickAction = z.infer<typeof tickActionSchema>;
export type AddAction = z.infer<typeof addActionSchema>;
export type WidgetAction = TickAction | AddAction;

/** Null for a file that holds no action. */
export const readAction = (json: string): WidgetAction | null =>
  actionSchema.safeParse(parseJson(json)).data ?? null;
