import { z } from "zod";

import { asLine, lineSchema } from "../text/typedText";
import type { TASK_ORDERS } from "./builtIns";

export const LIST_NAME_MAX = 40;

// Zero-width spaces, direction marks, fillers and the blank of Braille.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** What tells one name from another. */
export const asSeen = (name: string): string =>
  asLine(name.replace(INVISIBLE, "")).normalize("NFKC").toLowerCase();

export const listNameSchema = lineSchema(LIST_NAME_MAX, {
  empty: "lists.nameEmpty",
  tooLong: "lists.nameTooLong",
}).refine((name) => asSeen(name) !== "", "lists.nameEmpty");

export const listDraftSchema = z.object({
  name: listNameSchema,
  colorHex: z
    .string()
    .toLowerCase()
    .regex(/^#[0-9a-f]{6}$/, "lists.colorInvalid"),
});
export type ListDraft = z.input<typeof listDraftSchema>;

export type TaskOrder = (typeof TASK_ORDERS)[number];
