import type { AttachmentKind } from "@packages/domain/attachment/attachmentSchema";
import { foldText } from "@packages/domain/search/foldText";
import {
  type Piece,
  excerptAround,
  highlightMatches,
} from "@packages/domain/search/highlightMatches";
import { inArray, sql } from "drizzle-orm";

import { textsOfAttachment } from "../../rows/attachment/attachmentRows";
import { attachmentTexts, attachments } from "../../rows/attachment/attachmentTables";
import { stepLines } from "../../rows/step/stepRows";
import { tasks } from "../../rows/task/taskTables";
import { readInBatches } from "../../store/batches";
import type { Db } from "../../store/store";
import type { TaskSummary } from "../task/taskSummary";

const MAX_EXCERPTS = 2;

/** `word` is the one that the excerpt was chosen for. */
export type Excerpt = { word: string; source: AttachmentKind | "notes" | "steps"; pieces: Piece[] };
export type Match = { title: Piece[]; excerpts: Excerpt[] };
export type FoundTask = TaskSummary & { match: Match };

const readTexts = (db: Db, taskIds: string[]) =>
  db
    .select({ taskId: tasks.id, source: sql<Excerpt["source"]>`'notes'`, text: tasks.notes })
    .from(tasks)
    .where(inArray(tasks.id, taskIds))
    .unionAll(
      db
        .select({ taskId: tasks.id, source: sql<Excerpt["source"]>`'steps'`, text: stepLines })
        .from(tasks)
        .where(inArray(tasks.id, taskIds)),
    )
    .unionAll(
      db
        .select({
          taskId: attachments.taskId,
          source: attachments.kind,
          text: sql<string>`coalesce(${attachmentTexts.ocrText}, ${attachmentTexts.transcript}, '')
            || coalesce(char(10) || ${attachments.partText}, '')`,
        })
        .from(attachments)
        .leftJoin(attachmentTexts, textsOfAttachment)
        .where(inArray(attachments.taskId, taskIds)),
    );

function missingFrom(text: string, words: string[]): string[] {
  const folded = foldText(text);
  return words.filter((word) => !folded.includes(word));
}

/** Highlights the words in each title, and adds excerpts for those that were found elsewhere. */
export async function describeMatches(
  db: Db,
  found: TaskSummary[],
  words: string[],
): Promise<FoundTask[]> {
  const ids = found
    .filter((task) => missingFrom(task.title, words).length > 0)
    .map((task) => task.id);
  const texts = await readInBatches(ids, (batch) => readTexts(db, batch));

  return found.map((task) => {
    const excerpts: Excerpt[] = [];
    let unshown = missingFrom(task.title, words);
    for (const word of words) {
      if (!unshown.includes(word) || excerpts.length === MAX_EXCERPTS) continue;
      const holder = texts.find(
        ({ taskId, text }) => taskId === task.id && foldText(text).includes(word),
      );
      if (!holder) continue;
      const line = excerptAround(holder.text, word);
      excerpts.push({ word, source: holder.source, pieces: highlightMatches(line, words) });
      unshown = missingFrom(line, unshown);
    }
    return { ...task, match: { title: highlightMatches(task.title, words), excerpts } };
  });
}
