import { v4 as newId } from "uuid";

import type { SharedDraft } from "../../queries/incoming/routeArrival";
import type { KeptDraft } from "../../rows/draft/keptDraftSchema";
import { keepDraft, waitingImagePath } from "../../rows/draft/keptDrafts";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";

/** Makes a draft of each part of a share, so that those which wait their turn outlast the app. */
export function keepShared(core: Core, shared: SharedDraft[]): Promise<KeptDraft[]> {
  const { ports, store, media } = core;
  const now = currentMoment(ports.clock);
  return media.holdAllDuring(async () => {
    const kept: KeptDraft[] = [];
    for (const { imageUri, ...words } of shared) {
      const draft = { id: newId(), now, chosen: {}, ...words };
      // Moved as it is, since shrinking twenty photos takes a phone many seconds.
      if (imageUri) await ports.files.adopt(imageUri, waitingImagePath(draft));
      kept.push(draft);
    }
    await store.write(async (tx) => {
      // Kept in reverse, because Today offers the newest draft first.
      for (const draft of [...kept].reverse()) await keepDraft(tx, "", draft);
    });
    return kept;
  });
}
