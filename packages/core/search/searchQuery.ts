import { searchWords } from "@packages/domain/search/foldText";
import { and, desc, eq, exists, inArray, sql } from "drizzle-orm";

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

/**
 * The browser's SQLite has no full-text index, and one would not find the middle of a word. A rare
 * word is found fastest in one pass over all entries. For a common one this gives null: walking the
 * tasks in their order then fills a page sooner.
 */
async function fewCandidates(db: Db, words: string[]): Promise<string[] | null> {
  for (const word of words) {
    const entries = await db
      .select({ taskId: searchEntries.taskId })
      .from(searchEntries)
      .where(entryHolds(word))
      .limit(FEW);
    if (entries.length < FEW) return entries.map((entry) => entry.taskId);
  }
  return null;
}

export async function searchTasks(
  db: Db,
  query: string,
  scope: SearchScope,
  limit: number,
): Promise<SearchResult> {
  const words = searchWords(query).sort((a, b) => b.length - a.length);
  const candidates = await fewCandidates(db, words);
  const holdsEveryWord = words.map((word) =>
    exists(
      db
        .select({ one: sql`1` })
        .from(searchEntries)
        .where(and(eq(searchEntries.taskId, tasks.id), entryHolds(word))),
    ),
  );

  const found: TaskSummary[] = [];
  for (const status of scope) {
    if (found.length === limit) break;
    // The plus keeps SQLite from choosing the index on status over the few ids.
    const inScope = candidates
      ? sql`${inArray(tasks.id, candidates)} and +${tasks.status} = ${status}`
      : eq(tasks.status, status);
    found.push(
      ...(await selectTaskSummaries(db)
        .where(and(inScope, ...holdsEveryWord))
        .orderBy(ORDERS[status])
        .limit(limit - found.length)),
    );
  }
  return { words, tasks: await describeMatches(db, found, words) };
}
