// A sync mark and a shared link hold only a task's id. So that one can be understood when its row is
// gone, an id has three parts: its series, a counter, and a random end. The counter starts anywhere,
// and wraps around. For a task that has a row, use the columns `seriesId` and `seriesPosition`.
const SERIES_LENGTH = 26;
const RANDOM_AT = 30;
const COUNTS = 0x10000;

export const seriesOf = (id: string): string => id.slice(0, SERIES_LENGTH);

/** The same for an instance that is made a second time, after a restore or an Undo. */
export const instanceOf = (id: string | null): string | null => id?.slice(0, RANDOM_AT) ?? null;

const counterOf = (id: string) => Number.parseInt(id.slice(SERIES_LENGTH, RANDOM_AT), 16);

/** How many instances `to` comes after `from`. Negative when it comes before. */
export const stepsBetween = (from: string, to: string): number =>
  ((counterOf(to) - counterOf(from) + 1.5 * COUNTS) % COUNTS) - COUNTS / 2;

export function instanceIdAfter(id: string, steps: number, randomId: string): string {
  const counter = ((counterOf(id) + steps) % COUNTS).toString(16);
  return (
    seriesOf(id) + counter.padStart(RANDOM_AT - SERIES_LENGTH, "0") + randomId.slice(RANDOM_AT)
  );
}
