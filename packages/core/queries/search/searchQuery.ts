import { type SearchWord, searchWords } from "@packages/domain/search/searchText";
import type { WallDate } from "@packages/domain/time/wallTime";
import { type Column, type SQL, type SQLWrapper, and, desc, eq, not, or, sql } from "drizzle-orm";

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
export type SearchResult = { words: SearchWord[]; tasks: FoundTask[] };

const FEW = 500;
const SAMPLE = 60;

/**
 * GLOB skips ahead to a word's first letter, where `instr` tries every byte. In brackets, its own
 * signs stand for themselves.
 */
const holds = (column: SQLWrapper, word: SearchWord) =>
  or(...word.map((spelling) => sql`${column} glob ${`*${spelling.replace(/[*?[]/g, "[$&]")}*`}`));

const entryHolds = (taskId: SQLWrapper, word: SearchWord) =>
  sql`exists (select 1 from ${searchEntries}
    where ${and(eq(searchEntries.taskId, taskId), holds(searchEntries.own, word))})`;

const attachmentHolds = (taskId: SQLWrapper, word: SearchWord, only?: SQL) =>
  sql`exists (select 1 from ${attachments} cross join ${searchTexts} using (texts_id)
    where ${and(eq(attachments.taskId, taskId), only, holds(searchTexts.folded, word))})`;

/**
 * One pass over both tables for the first word, which tests a shared text once. The other words are
 * looked for in the same row, and only then in the task's others. A task can come up several times.
 */
function tasksHolding(first: SearchWord, others: SearchWord[]) {
  const [own, folded, taskId] = [sql`found.own`, sql`text.folded`, sql`found.task_id`];
  const besideEntry = (word: SearchWord) => or(holds(own, word), attachmentHolds(taskId, word));
  const besideText = (word: SearchWord) =>
    or(
      entryHolds(taskId, word),
      holds(folded, word),
      attachmentHolds(taskId, word, sql`${attachments}.rowid <> found.rowid`),
    );
  return sql`
    select task_id from ${searchEntries} found
    where ${and(holds(own, first), ...others.map(besideEntry))}
    union all
    select task_id from ${searchTexts} text cross join ${attachments} found using (texts_id)
    where ${and(holds(folded, first), ...others.map(besideText))}`;
}

const taskHolds = (word: SearchWord) =>
  or(entryHolds(tasks.id, word), attachmentHolds(tasks.id, word));

/** Each task that holds the first word costs several look-ups, so a sample says which is rarest. */
async function rarestFirst(db: Db, words: SearchWord[]): Promise<SearchWord[]> {
  if (words.length < 2) return words;
  const estimate = (column: Column, word: SearchWord) =>
    sql`coalesce((select avg(${holds(sql`text`, word)}) * max(number) from
      (select ${column} text, rowid number from ${column.table} order by rowid desc limit ${SAMPLE})), 0)`;
  const estimates = words.map(
    (word) => sql`${estimate(searchEntries.own, word)} + ${estimate(searchTexts.folded, word)}`,
  );
  const counts = await db.get<number[]>(sql`select ${sql.join(estimates, sql`, `)}`);
  const countOf = (word: SearchWord) => counts[words.indexOf(word)] ?? 0;
  return [...words].sort((a, b) => countOf(a) - countOf(b));
}

/**
 * The browser's SQLite has no full-text index, and one would not find the middle of a word. A few
 * matches are found fastest in one pass over the entries. With many this gives null: walking the
 * tasks in their order then fills a page sooner.
 */
async function fewMatches(db: Db, [first, ...others]: SearchWord[]): Promise<string[] | null> {
  if (!first) return null;
  const matches = sql`(select distinct task_id from (${tasksHolding(first, others)}) limit ${FEW})`;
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

export async function findTasksHolding(
  db: Db,
  words: SearchWord[],
  scope: SearchScope,
  limit: number,
  today?: WallDate,
): Promise<TaskSummary[]> {
  const ids = await fewMatches(db, await rarestFirst(db, words));

  const found: TaskSummary[] = [];
  for (const { status, only } of groupsOf(scope, today)) {
    if (found.length === limit || found.length === ids?.length) break;
    // A "+" before a column stops SQLite from using its index. Here, looking up the few ids is
    // faster.
    const isFound = ids
      ? sql`${tasks.id} in (select value from json_each(${JSON.stringify(ids)})) and +${tasks.status} = ${status}`
      : and(eq(tasks.status, status), ...words.map(taskHolds));
    const page = await selectTaskSummaries(db)
      .where(and(only, isFound))
      .orderBy(ORDERS[status])
      .limit(limit - found.length);
    found.push(...page);
  }
  return found;
}

export async function searchTasks(
  db: Db,
  query: string,
  scope: SearchScope,
  limit: number,
  today?: WallDate,
): Promise<SearchResult> {
  // The longest word says most, so it gets the first excerpt.
  const words = searchWords(query).sort(([a = ""], [b = ""]) => b.length - a.length);
  const found = await findTasksHolding(db, words, scope, limit, today);
  return { words, tasks: await describeMatches(db, found, words) };
}
