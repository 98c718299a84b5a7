import type { SearchWord } from "@packages/domain/search/searchText";
import { type Column, type SQL, type SQLWrapper, and, eq, or, sql } from "drizzle-orm";

import { attachments } from "../../rows/attachment/attachmentTables";
import { searchEntries, searchTexts } from "../../rows/search/searchTables";
import type { Db } from "../../store/store";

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

export const taskHolds = (taskId: SQLWrapper, words: SearchWord[]) =>
  and(...words.map((word) => or(entryHolds(taskId, word), attachmentHolds(taskId, word))));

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

/** Asking for one JSON row lets SQLite do all its work in one call, while the keystroke is drawn. */
async function readIds(db: Db, source: SQL): Promise<string[]> {
  const [json] = await db.get<[string]>(sql`select json_group_array(task_id) from (${source})`);
  return JSON.parse(json);
}

/**
 * The ids of the tasks that hold every word, whatever their status. The browser's SQLite has no
 * full-text index, and one would not find the middle of a word. A few matches are found fastest in
 * one pass over the entries. With many this gives null: walking the tasks in their order then fills
 * a page sooner.
 */
export async function findMatches(db: Db, words: SearchWord[]): Promise<string[] | null> {
  const [first, ...others] = await rarestFirst(db, words);
  if (!first) return null;
  const ids = await readIds(
    db,
    sql`select distinct task_id from (${tasksHolding(first, others)}) limit ${FEW}`,
  );
  return ids.length < FEW ? ids : null;
}

export const findMatchesAmong = (db: Db, ids: string[], words: SearchWord[]) =>
  readIds(
    db,
    sql`select known.value task_id from json_each(${JSON.stringify(ids)}) known
      where ${taskHolds(sql`known.value`, words)}`,
  );
