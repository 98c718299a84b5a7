import type { Page } from "@packages/domain/attachment/page";
import { v4 as newId } from "uuid";

import { changePages } from "../../commands/page/changePages";
import type { KeptDraft } from "../../rows/draft/keptDraftSchema";
import { keepDraft } from "../../rows/draft/keptDrafts";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";
import { type PageImage, waitingPage } from "../page/pageImage";

type Start = Pick<KeptDraft, "text" | "listId" | "day"> & { images?: PageImage[] };

/** Keeps drafts from their first moment, so that those which wait their turn outlast the app too. */
export async function startDrafts(core: Core, starts: Start[]): Promise<KeptDraft[]> {
  const now = currentMoment(core.ports.clock);
  const started: { draft: KeptDraft; pages: Page[] }[] = [];
  for (const { images = [], ...start } of starts)
    started.push({
      draft: { id: newId(), now, chosen: {}, ...start },
      pages: await Promise.all(images.map((image) => waitingPage(core, image))),
    });
  await core.store.write(async (tx) => {
    // Kept in reverse, because Today offers the newest draft first.
    for (const { draft, pages } of [...started].reverse()) {
      await keepDraft(tx, "", draft);
      await changePages(tx, { draftId: draft.id }, () => pages);
    }
  });
  return started.map(({ draft }) => draft);
}
