import { z } from "zod";

const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
/** A rectangle in fractions (0 to 1) of the photo's width and height, from its top left. */
export type Box = z.infer<typeof boxSchema>;

export const recognizedLineSchema = z.object({
  text: z.string(),
  box: boxSchema,
  /**
   * Where it would stand if the page lay flat and straight, in fractions of the photo's width both
   * across and down. Version 1.0.0 did not store it.
   */
  flatBox: boxSchema.optional(),
});
export type RecognizedLine = z.infer<typeof recognizedLineSchema>;

export const textOfLines = (lines: { text: string }[]): string =>
  lines.map((line) => line.text).join("\n");
