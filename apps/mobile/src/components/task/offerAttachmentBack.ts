import { addAttachment } from "@packages/core/attachment/attachmentCommands";
import type { Attachment } from "@packages/core/attachment/attachmentTables";
import type { Core } from "@packages/core/core";

import { showUndo } from "../common/toast";

/** The Undo toast for an attachment that was just removed or replaced. */
export function offerAttachmentBack(
  { store, media }: Core,
  gone: Attachment,
  message: string,
): void {
  media.hold([gone.filePath, gone.thumbnailPath, gone.markedPath, gone.markedThumbnailPath]);
  showUndo(message, () => store.write((tx) => addAttachment(tx, gone.taskId, gone)));
}
