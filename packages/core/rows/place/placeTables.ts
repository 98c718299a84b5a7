import type { Place } from "@packages/domain/place/placeSchema";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { tasks } from "../task/taskTables";

export const places = sqliteTable(
  "places",
  {
    taskId: text("task_id")
      .primaryKey()
      .references(() => tasks.id, { onDelete: "cascade" }),
    lat: real("lat").notNull(),
    lon: real("lon").notNull(),
    radiusM: integer("radius_m").notNull(),
    on: text("fires_on").$type<Place["on"]>().notNull(),
    label: text("label").notNull(),
    savedAt: integer("saved_at").notNull(),
  },
  (place) => [index("places_by_time").on(place.savedAt)],
);

/** The geofences that this phone watches, and on which side of each it was last seen. */
export const watchedGeofences = sqliteTable("watched_regions", {
  id: text("id").primaryKey(),
  taskId: text("task_id").notNull(),
  isInside: integer("is_inside", { mode: "boolean" }),
  /** The system would not take it, as when location is switched off. */
  isRefused: integer("is_refused", { mode: "boolean" }).notNull().default(false),
});
