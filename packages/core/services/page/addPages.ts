import type { PageOwner } from "@packages/domain/attachment/page";

import { type PagesBefore, changePages, requireRoomFor } from "../../commands/page/changePages";
import { readPages } from "../../queries/page/pageQueries";
import { oweDateOffer } from "../../rows/reading/readingRows";
import type { Core } from "../core";
import { type PageImage, storedPage, waitingPage } from "./pageImage";

const pageFor = (core: Core, owner: PageOwner, image: PageImage) =>
  "draftId" in owner ? waitingPage(core, image) : storedPage(core, image);

/** Each shows as soon as it is there. One that fails doesn't stop the others. */
export async function addPages(core: Core, owner: PageOwner, images: PageImage[]): Promise<void> {
  const { store } = core;
  requireRoomFor((await store.read((db) => readPages(db, owner))).length + images.length);
  const since = core.ports.clock.now();
  const failures: unknown[] = [];
  for (const image of images)
    await pageFor(core, owner, image)
      .then((page) => store.write((tx) => changePages(tx, owner, (pages) => [...pages, page])))
      .catch((error) => failures.push(error));
  // Only now, so that a long letter is weighed once.
  if ("taskId" in owner && failures.length < images.length)
    await store.write((tx) => oweDateOffer(tx, owner.taskId, since));
  if (failures.length > 0) throw failures[0];
}

/** The old page stays until the new one is stored. */
export async function replacePage(
  core: Core,
  owner: PageOwner,
  id: string,
  image: PageImage,
): Promise<PagesBefore> {
  const page = await storedPage(core, image);
  return core.store.write(async (tx) => {
    if ("taskId" in owner) await oweDateOffer(tx, owner.taskId, tx.now.instant);
    return changePages(tx, owner, (pages) => pages.map((each) => (each.id === id ? page : each)));
  });
}
