import type { DoneTask, Week } from "@packages/core/queries/review/weekQuery";
import { batches } from "@packages/core/store/batches";

/** `day` is set on the first row of each day. */
export type WeekRow = { key: string; day?: Week["days"][number]; tasks: DoneTask[] };

/** The week as rows for a virtualised list: each day's photos side by side, then a row for each title. */
export const weekRows = (week: Week, columns: number): WeekRow[] =>
  week.days.flatMap((day) => {
    const done = week.tasks.filter((task) => task.date === day.date);
    const photos = done.filter((task) => task.thumbnailPath);
    const titles = done.filter((task) => !task.thumbnailPath);
    return [...batches(photos, columns), ...batches(titles, 1)].map((tasks, row) => ({
      key: `${day.date} ${row}`,
      day: row === 0 ? day : undefined,
      tasks,
    }));
  });
