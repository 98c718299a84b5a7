import { searchWords } from "@packages/domain/search/foldText";
import { and, desc, eq, inArray, sql } from "drizzle-orm";

import { ORDER_BY } from "../list/listQueries";
import type { Db } from "../store/store";
import { type TaskSummary, selectTaskSummaries } from "../task/taskSummary";
import { tasks } from "../task/taskTables";
import { type FoundTask, describeMatches, entryHolds } from "./describeMatches";
import { searchEntries } from "./searchTables";

const ORDERS = { open: ORDER_BY.due, done: desc(tasks.completedAt) };
export type SearchScope = (keyof typeof ORDERS)[];

/** `words` says which search this answers. With none, every task in the scope is found. */
export type SearchResult = { words: string[]; tasks: FoundTask[] };

const FEW = 500;
const SAMPLE_SIZE = 500;

// Evenly spread, and each found by its rowid: a filter would have to visit every entry.
const SAMPLE = sql`with recursive step(n) as (select 1 union all select n + 1 from step where n < ${SAMPLE_SIZE})
  select cast(n * (select max(rowid) from ${searchEntries}) / ${SAMPLE_SIZE} as integer) from step`;

const taskHolds = (word: string) =>
  sql`exists (select 1 from ${searchEntries} where ${searchEntries.taskId} = ${tasks.id} and ${entryHolds(word)})`;

/** Judged by a sample of the entries. */
async function rarestFirst(db: Db, words: string[]): Promise<string[]> {
  if (words.length < 2) return words;
  const tallies = sql.join(
    words.map((word) => sql`total(${entryHolds(word)})`),
    sql`, `,
  );
  const counts = await db.get<number[]>(
    sql`select ${tallies} from ${searchEntries} where rowid in (${SAMPLE})`,
  );
  const countOf = (word: string) => counts[words.indexOf(word)] ?? 0;
  return [...words].sort((a, b) => countOf(a) - countOf(b));
}

/**
 * The browser's SQLite has no full-text index, and one would not find the middle of a word. A few
 * matches are found fastest in one pass over the entries. With many this gives null: walking the
 * tasks in their order then fills a page sooner.
 */
async function fewMatches(db: Db, words: string[]): Promise<string[] | null> {
  const [rarest, ...others] = await rarestFirst(db, words);
  if (!rarest) return null;
  const matches = await db
    .select({ id: tasks.id })
    .from(searchEntries)
    .crossJoin(tasks)
    .where(and(entryHolds(rarest), eq(tasks.id, searchEntries.taskId), ...others.map(taskHolds)))
    .limit(FEW);
  return matches.length < FEW ? matches.map((match) => match.id) : null;
}

export async function searchTasks(
  db: Db,
  query: string,
  scope: SearchScope,
  limit: number,
): Promise<SearchResult> {
  // The longest word says most, so it gets the first excerpt.
  const words = searchWords(query).sort((a, b) => b.length - a.length);
  const ids = await fewMatches(db, words);

  const found: TaskSummary[] = [];
  for (const status of scope) {
    if (found.length === limit || found.length === ids?.length) break;
    // The plus keeps SQLite from choosing the index on status over the few ids.
    const isFound = ids
      ? and(inArray(tasks.id, ids), sql`+${tasks.status} = ${status}`)
      : and(eq(tasks.status, status), ...words.map(taskHolds));
    const page = await selectTaskSummaries(db)
      .where(isFound)
      .orderBy(ORDERS[status])
      .limit(limit - found.length);
    found.push(...page);
  }
  return { words, tasks: await describeMatches(db, found, words) };
}
