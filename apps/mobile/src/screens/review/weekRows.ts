import type { DoneTask, Week } from "@packages/core/queries/review/weekQuery";

/** `day` is set on the first row of each day. */
export type WeekRow = { key: string; day?: Week["days"][number]; tasks: DoneTask[] };

/** The week as rows of tiles, which is what a virtualised list draws. */
export const weekRows = (week: Week, columns: number): WeekRow[] =>
  week.days.flatMap((day) => {
    const done = week.tasks.filter((task) => task.date === day.date);
    return Array.from({ length: Math.ceil(done.length / columns) }, (_, row) => ({
      key: `${day.date} ${row}`,
      day: row === 0 ? day : undefined,
      tasks: done.slice(row * columns, (row + 1) * columns),
    }));
  });
