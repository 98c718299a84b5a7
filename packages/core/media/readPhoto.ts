import { type RecognizedLine, textOfLines } from "@packages/domain/attachment/recognizedLine";
import { and, eq, isNull } from "drizzle-orm";

import { fillInAttachment } from "../attachment/attachmentCommands";
import { attachments } from "../attachment/attachmentTables";
import type { Core } from "../core";
import { refusal } from "../refusal";
import type { StoredPhoto } from "./storePhoto";

export async function readPhoto(
  { ports }: Core,
  { filePath, width, height }: Omit<StoredPhoto, "thumbnailPath">,
): Promise<RecognizedLine[]> {
  const uri = await ports.files.uriOf(filePath);
  if (!uri) throw refusal("common.photoMissing");
  return ports.recognizer.recognize({ uri, width, height }, ports.region().tag);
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
    const unread = await tx.db
      .select({ id: attachments.id, ocrText: attachments.ocrText })
      .from(attachments)
      .where(and(eq(attachments.filePath, filePath), isNull(attachments.ocrLines)));
    for (const { id, ocrText } of unread)
      await fillInAttachment(tx, id, { ocrLines, ocrText: ocrText ?? textOfLines(ocrLines) });
  });
}
