import type { AttachmentKind } from "@packages/domain/attachment/attachmentSchema";
import {
  type Piece,
  excerptAround,
  highlightMatches,
} from "@packages/domain/search/highlightMatches";
import { type SearchWord, holdsWord, searchText } from "@packages/domain/search/searchText";
import { sql } from "drizzle-orm";

import { textsOfAttachment } from "../../rows/attachment/attachmentRows";
import { attachmentTexts, attachments } from "../../rows/attachment/attachmentTables";
import { paymentLine } from "../../rows/payment/paymentRows";
import { searchEntries, searchTexts } from "../../rows/search/searchTables";
import { stepLines } from "../../rows/step/stepRows";
import { tasks } from "../../rows/task/taskTables";
import { readInBatches } from "../../store/batches";
import type { Db } from "../../store/store";
import type { TaskSummary } from "../task/taskSummary";

const MAX_EXCERPTS = 2;

export type Excerpt = {
  source: AttachmentKind | "notes" | "steps" | "payment";
  pieces: Piece[];
};
export type Match = { title: Piece[]; excerpts: Excerpt[] };
export type FoundTask = TaskSummary & { match: Match };

/** Each text of these tasks, and for those that can be long, their copy in the index. */
const readTexts = (db: Db, taskIds: string[]) =>
  db.values<[taskId: string, source: Excerpt["source"], text: string, searched: string | null]>(sql`
    with shown as (select value from json_each(${JSON.stringify(taskIds)}))
    select * from (
      select ${tasks.id}, 'notes', ${tasks.notes} as text,
        substr(${searchEntries.own}, 1, instr(${searchEntries.own}, char(10)))
      from ${tasks} join ${searchEntries} on ${searchEntries.taskId} = ${tasks.id}
      where ${tasks.id} in shown
      union all
      select ${tasks.id}, 'steps', ${stepLines}, null from ${tasks} where ${tasks.id} in shown
      union all
      select ${attachments.taskId}, ${attachments.kind}, ${attachments.partText}, null
      from ${attachments} where ${attachments.taskId} in shown
      union all
      select ${attachments.taskId}, ${attachments.kind},
        coalesce(${attachmentTexts.ocrText}, ${attachmentTexts.transcript}), ${searchTexts.folded}
      from ${attachments} join ${attachmentTexts} on ${textsOfAttachment}
      join ${searchTexts} on ${searchTexts.textsId} = ${attachments.textsId}
      where ${attachments.taskId} in shown
      union all
      select ${tasks.id}, 'payment', ${paymentLine}, null from ${tasks} where ${tasks.id} in shown
    ) where text <> ''`);

function missingFrom(text: string, words: SearchWord[]): SearchWord[] {
  const searched = searchText(text);
  return words.filter((word) => !holdsWord(searched, word));
}

/** Highlights the words in each title, and adds excerpts for those that were found elsewhere. */
export async function describeMatches(
  db: Db,
  found: TaskSummary[],
  words: SearchWord[],
): Promise<FoundTask[]> {
  const ids = found
    .filter((task) => missingFrom(task.title, words).length > 0)
    .map((task) => task.id);
  const rows = await readInBatches(ids, (batch) => readTexts(db, batch));
  const texts = rows.map(([taskId, source, text, searched]) => ({
    taskId,
    source,
    text,
    searched: searched ?? searchText(text),
  }));

  return found.map((task) => {
    const excerpts: Excerpt[] = [];
    let unshown = missingFrom(task.title, words);
    for (const word of words) {
      if (!unshown.includes(word) || excerpts.length === MAX_EXCERPTS) continue;
      const holder = texts.find(
        ({ taskId, searched }) => taskId === task.id && holdsWord(searched, word),
      );
      if (!holder) continue;
      const line = excerptAround(holder.text, word, holder.searched);
      const pieces = highlightMatches(line, words);
      excerpts.push({ source: holder.source, pieces });
      unshown = missingFrom(line, unshown);
    }
    return { ...task, match: { title: highlightMatches(task.title, words), excerpts } };
  });
}
