import { addAttachment } from "@packages/core/commands/attachment/attachmentCommands";
import { readAttachments } from "@packages/core/rows/attachment/attachmentRows";
import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import type { Core } from "@packages/core/services/core";
import type { Db } from "@packages/core/store/store";
import { undoUnlessChanged } from "@packages/core/store/undoUnlessChanged";

import { showUndo } from "../../state/toast";

/** The Undo toast for an attachment that was just removed or replaced. */
export function offerAttachmentBack(
  { store, media }: Core,
  gone: Attachment,
  message: string,
): void {
  media.hold([gone.filePath, gone.thumbnailPath, gone.markedPath, gone.markedThumbnailPath]);
  const readRivals = async (db: Db) =>
    (await readAttachments(db, gone.taskId))
      .filter(({ kind }) => kind === gone.kind && kind !== "voiceMemo")
      .map(({ id, markupJson }) => ({ id, markupJson }));
  showUndo(
    message,
    undoUnlessChanged(store, readRivals, (tx) => addAttachment(tx, gone.taskId, gone)),
  );
}
