import { allDay } from "@packages/domain/due/due";
import type { WallDate, WallTime } from "@packages/domain/time/wallTime";
import { and, eq, gte, isNull, lt, or, sql } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import { eventLength } from "./importedEvents";

/** The open tasks that are due before `date`. An event that has passed is not something to do. */
export function toDoBefore(date: WallDate, today: WallDate, time: WallTime = "00:00") {
  const { status, due, eventMinutes } = tasks;
  const isAllDay = sql`length(${due}) = 10`;
  const endsLater = sql`datetime(${due}, ${eventMinutes} || ' minutes') > ${`${today} ${time}:00`}`;
  const isComing = and(gte(due, allDay(today)), or(isAllDay, endsLater));
  return and(eq(status, "open"), lt(due, allDay(date)), or(isNull(eventLength), isComing));
}
