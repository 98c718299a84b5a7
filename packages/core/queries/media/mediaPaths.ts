import { attachments } from "../../rows/attachment/attachmentTables";
import { readDraftPaths } from "../../rows/draft/keptDrafts";
import { recordings } from "../../rows/memo/memoTables";
import type { Db } from "../../store/store";

/** Every media file that a row refers to, deleted tasks, drafts and unsaved recordings included. */
export async function readMediaPaths(db: Db): Promise<Set<string>> {
  const { filePath, thumbnailPath, markedPath, markedThumbnailPath, originalPath } = attachments;
  const rows = await db
    .select({ filePath, thumbnailPath, markedPath, markedThumbnailPath, originalPath })
    .from(attachments)
    .values();
  const unsaved = await db.select({ filePath: recordings.filePath }).from(recordings).values();
  const paths: string[] = [...rows, ...unsaved].flat().filter((path) => path !== null);
  return new Set(paths.concat(await readDraftPaths(db)));
}
