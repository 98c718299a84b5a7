import { z } from "zod";

import { parseJson } from "../text/parseJson";

export const MARKS_MAX = 2000;
export const STROKE_POINTS_MAX = 20_000;

/** These end up in the photo, so they don't follow the theme. */
export const MARK_COLORS = { red: "#dc2626", yellow: "#facc15", green: "#16a34a", blue: "#2563eb" };
export type MarkColor = keyof typeof MARK_COLORS;
export const MARK_COLOR_NAMES = Object.keys(MARK_COLORS) as MarkColor[];

/** In the photo's own pixels, from its top left corner. So is a mark's `width`. */
const pointSchema = z.tuple([z.number(), z.number()]);
const pen = { color: z.enum(MARK_COLOR_NAMES), width: z.number().positive() };

export const markSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("stroke"),
    ...pen,
    points: z.array(pointSchema).min(1).max(STROKE_POINTS_MAX),
  }),
  z.object({ kind: z.enum(["arrow", "rectangle"]), ...pen, from: pointSchema, to: pointSchema }),
]);

const markupSchema = z.object({
  version: z.literal(1),
  marks: z.array(markSchema).max(MARKS_MAX, "markup.full"),
});

export type Point = z.infer<typeof pointSchema>;
export type Mark = z.infer<typeof markSchema>;

export const marksToJson = (marks: Mark[]): string =>
  JSON.stringify(markupSchema.parse({ version: 1, marks }));

export function marksFromJson(json: string | null): Mark[] | "unreadable" {
  if (json === null) return [];
  return markupSchema.safeParse(parseJson(json)).data?.marks ?? "unreadable";
}
