import { type SearchWord, searchWords } from "@packages/domain/search/searchText";
import type { WallDate } from "@packages/domain/time/wallTime";
import { type SQL, and, desc, eq, inArray, not, sql } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import { isAmong } from "../../store/isAmong";
import type { Db } from "../../store/store";
import { ORDER_BY } from "../list/listQueries";
import { isPastEvent } from "../task/importedEvents";
import { type TaskSummary, selectTaskSummaries } from "../task/taskSummary";
import { type FoundTask, describeMatches } from "./describeMatches";
import { findMatches, taskHolds } from "./findMatches";

const ORDERS = { open: ORDER_BY.due, done: desc(tasks.completedAt) };
export type SearchScope = (keyof typeof ORDERS)[];

/** `words` says which search this answers. With none, every task in the scope is found. */
export type SearchResult = { words: SearchWord[]; tasks: FoundTask[] };

/** The groups of results, in their order. Events that have passed come last. */
function groupsOf(scope: SearchScope, today?: WallDate) {
  const isPast = isPastEvent(today);
  const group = (status: SearchScope[number], only?: SQL) => ({
    isMember: and(eq(tasks.status, status), only),
    order: ORDERS[status],
  });
  const groups = scope.map((status) => group(status, status === "open" ? not(isPast) : undefined));
  return scope.includes("open") ? [...groups, group("open", isPast)] : groups;
}

/** A few tasks are quickly sorted, so one statement reads all groups. No open one has a `completedAt`. */
function selectAmong(db: Db, ids: string[], scope: SearchScope, today?: WallDate) {
  const ranks = groupsOf(scope, today).map(
    ({ isMember }, rank) => sql`when ${isMember} then ${rank}`,
  );
  // A "+" before a column stops SQLite from using its index. Looking up the ids is faster.
  return selectTaskSummaries(db)
    .where(and(isAmong(tasks.id, ids), inArray(sql`+${tasks.status}`, scope)))
    .orderBy(sql`case ${sql.join(ranks, sql` `)} end`, ORDERS.done, ORDERS.open);
}

export async function findTasksHolding(
  db: Db,
  words: SearchWord[],
  scope: SearchScope,
  limit: number,
  today?: WallDate,
  findIds = findMatches,
): Promise<TaskSummary[]> {
  const ids = await findIds(db, words);
  // Also with no ids: a live query that has read no table would never run again.
  if (ids) return selectAmong(db, ids, scope, today).limit(limit);

  const found: TaskSummary[] = [];
  for (const { isMember, order } of groupsOf(scope, today)) {
    if (found.length === limit) break;
    const page = await selectTaskSummaries(db)
      .where(and(isMember, taskHolds(tasks.id, words)))
      .orderBy(order)
      .limit(limit - found.length);
    found.push(...page);
  }
  return found;
}

/** A search that is asked again and again takes `findIds` from a match memory. */
export async function searchTasks(
  db: Db,
  query: string,
  scope: SearchScope,
  limit: number,
  today?: WallDate,
  findIds = findMatches,
): Promise<SearchResult> {
  // The longest word says most, so it gets the first excerpt.
  const words = searchWords(query).sort(([a = ""], [b = ""]) => b.length - a.length);
  const found = await findTasksHolding(db, words, scope, limit, today, findIds);
  return { words, tasks: await describeMatches(db, found, words) };
}
