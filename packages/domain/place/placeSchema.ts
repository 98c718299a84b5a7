import { z } from "zod";

import { lineSchema } from "../text/typedText";

export const RADIUS_MIN = 100;
export const RADIUS_MAX = 1000;
const LABEL_MAX = 60;

export const positionSchema = z.object({
  lat: z.number().min(-90, "place.outOfRange").max(90, "place.outOfRange"),
  lon: z.number().min(-180, "place.outOfRange").max(180, "place.outOfRange"),
});
export type Position = z.infer<typeof positionSchema>;

export const placeSchema = positionSchema.extend({
  radiusM: z.int().min(RADIUS_MIN, "place.badRadius").max(RADIUS_MAX, "place.badRadius"),
  on: z.enum(["arrive", "leave"]),
  label: lineSchema(LABEL_MAX, { empty: "place.labelEmpty", tooLong: "place.labelTooLong" }),
});
export type Place = z.infer<typeof placeSchema>;
