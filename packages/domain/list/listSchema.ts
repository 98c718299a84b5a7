import { z } from "zod";

import { lineSchema } from "../text/typedText";

export const LIST_NAME_MAX = 40;

export const listNameSchema = lineSchema(LIST_NAME_MAX, {
  empty: "lists.nameEmpty",
  tooLong: "lists.nameTooLong",
});

export const listDraftSchema = z.object({
  name: listNameSchema,
  colorHex: z
    .string()
    .toLowerCase()
    .regex(/^#[0-9a-f]{6}$/, "lists.colorInvalid"),
});
export type ListDraft = z.input<typeof listDraftSchema>;

export const TASK_ORDERS = ["manual", "due"] as const;
export type TaskOrder = (typeof TASK_ORDERS)[number];
