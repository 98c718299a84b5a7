import { eq } from "drizzle-orm";

import { draftPages } from "../../rows/draft/draftTables";
import { oweReading } from "../../rows/reading/readingRows";
import type { Core } from "../core";
import { storePhoto } from "../media/storePhoto";

/** Makes a photo of a draft's page, and has it read. */
export async function storeWaitingImage(core: Core, path: string): Promise<void> {
  const { ports, store } = core;
  const itsPage = eq(draftPages.filePath, path);
  const uri = await ports.files.uriOf(path);
  // Version 1.0.0 did not note whether a draft had an image, so its drafts may have a page too many.
  if (!uri) return void (await store.write(({ db }) => db.delete(draftPages).where(itsPage)));

  const photo = await storePhoto(core, uri);
  const isUsed = await store.write(async (tx) => {
    const [page] = await tx.db.update(draftPages).set(photo).where(itsPage).returning();
    if (page && !page.ocrLines) await oweReading(tx, photo.filePath);
    return page !== undefined;
  });
  // A page that was removed meanwhile needs its image for Undo.
  if (isUsed) await ports.files.remove(path);
}
