import { type Mark, marksToJson } from "@packages/domain/markup/markupSchema";

import { editAttachment } from "../../commands/attachment/attachmentCommands";
import type { Core } from "../core";
import { storePhoto } from "../media/storePhoto";

const UNMARKED = { markupJson: null, markedPath: null, markedThumbnailPath: null };

/** `flatten` draws the marks into a temporary copy of the photo. With no marks, the original shows again. */
export async function saveMarkup(
  core: Core,
  attachmentId: string,
  marks: Mark[],
  flatten: () => Promise<string>,
): Promise<void> {
  async function storeCopy() {
    const markupJson = marksToJson(marks);
    const copy = await storePhoto(core, await flatten());
    return { markupJson, markedPath: copy.filePath, markedThumbnailPath: copy.thumbnailPath };
  }
  const edit = marks.length > 0 ? await storeCopy() : UNMARKED;
  await core.store.write((tx) => editAttachment(tx, attachmentId, edit));
}
