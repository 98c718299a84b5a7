import { type RecognizedLine, textOfLines } from "@packages/domain/attachment/recognizedLine";
import type { PhotoFile, StoredPhoto } from "@packages/domain/attachment/storedPhoto";
import { and, eq, isNull } from "drizzle-orm";

import { fillInAttachment } from "../../commands/attachment/attachmentCommands";
import { selectAttachments } from "../../rows/attachment/attachmentRows";
import { attachmentTexts, attachments } from "../../rows/attachment/attachmentTables";
import type { Core } from "../core";
import { requirePhotoUri } from "./storePhoto";

export async function readPhoto(
  core: Core,
  { filePath, width, height }: PhotoFile,
  onProgress?: (share: number) => void,
): Promise<RecognizedLine[]> {
  const { recognizer, region } = core.ports;
  const uri = await requirePhotoUri(core, filePath);
  return recognizer.recognize({ uri, width, height }, region().tag, onProgress);
}

/** Saves a reading that ends after its photo was saved, for Search and Split. Typed text stays. */
export async function keepReading(
  { store }: Core,
  { filePath }: StoredPhoto,
  reading: Promise<RecognizedLine[]>,
): Promise<void> {
  // The task is whole without it, so a photo that can't be read is no failure here.
  const ocrLines = await reading.catch(() => null);
  if (!ocrLines) return;
  await store.write(async (tx) => {
    const unread = await selectAttachments(tx.db).where(
      and(eq(attachments.filePath, filePath), isNull(attachmentTexts.ocrLines)),
    );
    for (const { id, ocrText } of unread)
      await fillInAttachment(tx, id, { ocrLines, ocrText: ocrText ?? textOfLines(ocrLines) });
  });
}
