import type { ImportedTask } from "@packages/domain/import/entry/entry";
import { groupBy } from "@packages/domain/lib/groupBy";
import { and, isNotNull, ne, sql } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

const ofRule = (path: string) => sql<string>`json_extract(${tasks.repeatRule}, ${path})`;

/**
 * Gives a function that says whether a list of dates differs from all that the app has, as in a bin
 * calendar that was corrected. A file's list lacks the dates that have passed.
 */
export async function readHasNewDates(db: Db) {
  const held = await db
    .selectDistinct({ json: ofRule("$.dates"), last: ofRule("$.dates[#-1]") })
    .from(tasks)
    .where(and(ne(tasks.status, "deleted"), isNotNull(ofRule("$.dates"))));
  const byLastDate = groupBy(held, ({ last }) => last);

  return ({ repeatRule, writtenDate }: ImportedTask): boolean => {
    const last = repeatRule?.dates?.at(-1);
    // A list that was worked out from a rule is known by its start, and grows as time passes.
    if (!last || !writtenDate.startsWith(last)) return false;
    const ending = JSON.stringify(repeatRule?.dates).slice(1);
    return !byLastDate.get(last)?.some(({ json }) => json.endsWith(ending));
  };
}
