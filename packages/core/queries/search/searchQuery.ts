import { searchWords } from "@packages/domain/search/foldText";
import type { WallDate } from "@packages/domain/time/wallTime";
import { type SQLWrapper, and, desc, eq, not, sql } from "drizzle-orm";

import { attachments } from "../../rows/attachment/attachmentTables";
import { searchEntries, searchTexts } from "../../rows/search/searchTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { ORDER_BY } from "../list/listQueries";
import { isPastEvent } from "../task/importedEvents";
import { type TaskSummary, selectTaskSummaries } from "../task/taskSummary";
import { type FoundTask, describeMatches } from "./describeMatches";

const ORDERS = { open: ORDER_BY.due, done: desc(tasks.completedAt) };
export type SearchScope = (keyof typeof ORDERS)[];

/** `words` says which search this answers. With none, every task in the scope is found. */
export type SearchResult = { words: string[]; tasks: FoundTask[] };

const FEW = 500;

/**
 * GLOB skips ahead to a word's first letter, where `instr` tries every byte. In brackets, its own
 * signs stand for themselves.
 */
const holds = (column: SQLWrapper, word: string) =>
  sql`${column} glob ${`*${word.replace(/[*?[]/g, "[$&]")}*`}`;

const ofAttachment = eq(searchTexts.textsId, attachments.textsId);

/** One pass over both tables, which tests a shared text once. A task can come up several times. */
const tasksHolding = (word: string) => sql`
  select ${searchEntries.taskId} from ${searchEntries} where ${holds(searchEntries.own, word)}
  union all
  select ${attachments.taskId} from ${searchTexts} cross join ${attachments}
  where ${and(holds(searchTexts.folded, word), ofAttachment)}`;

const taskHolds = (taskId: SQLWrapper) => (word: string) =>
  sql`(exists (select 1 from ${searchEntries}
      where ${and(eq(searchEntries.taskId, taskId), holds(searchEntries.own, word))})
    or exists (select 1 from ${attachments} cross join ${searchTexts}
      where ${and(eq(attachments.taskId, taskId), ofAttachment, holds(searchTexts.folded, word))}))`;

/**
 * The browser's SQLite has no full-text index, and one would not find the middle of a word. A few
 * matches are found fastest in one pass over the entries. With many this gives null: walking the
 * tasks in their order then fills a page sooner.
 */
async function fewMatches(db: Db, [first, ...others]: string[]): Promise<string[] | null> {
  if (!first) return null;
  const matches = sql`(select distinct task_id from (${tasksHolding(first)}) found
    where ${and(sql`true`, ...others.map(taskHolds(sql`found.task_id`)))} limit ${FEW})`;
  // Asking for one JSON row lets SQLite do the whole search in one call, while the keystroke is
  // drawn.
  const [json] = await db.get<[string]>(sql`select json_group_array(task_id) from ${matches}`);
  const ids: string[] = JSON.parse(json);
  return ids.length < FEW ? ids : null;
}

/** The groups of results, in their order. Events that have passed come last. */
function groupsOf(scope: SearchScope, today?: WallDate) {
  const isPast = isPastEvent(today);
  const groups = scope.map((status) => ({
    status,
    only: status === "open" ? not(isPast) : undefined,
  }));
  return scope.includes("open") ? [...groups, { status: "open" as const, only: isPast }] : groups;
}

export async function searchTasks(
  db: Db,
  query: string,
  scope: SearchScope,
  limit: number,
  today?: WallDate,
): Promise<SearchResult> {
  // The longest word narrows the search most, so it is tested first and gets the first excerpt.
  const words = searchWords(query).sort((a, b) => b.length - a.length);
  const ids = await fewMatches(db, words);

  const found: TaskSummary[] = [];
  for (const { status, only } of groupsOf(scope, today)) {
    if (found.length === limit || found.length === ids?.length) break;
    // A "+" before a column stops SQLite from using its index. Here, looking up the few ids is
    // faster.
    const isFound = ids
      ? sql`${tasks.id} in (select value from json_each(${JSON.stringify(ids)})) and +${tasks.status} = ${status}`
      : and(eq(tasks.status, status), ...words.map(taskHolds(tasks.id)));
    const page = await selectTaskSummaries(db)
      .where(and(only, isFound))
      .orderBy(ORDERS[status])
      .limit(limit - found.length);
    found.push(...page);
  }
  return { words, tasks: await describeMatches(db, found, words) };
}
