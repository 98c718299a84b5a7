import type { KeptDraft } from "@packages/core/rows/draft/keptDraftSchema";
import { StackActions } from "@react-navigation/native";

import { type DraftSource, navigationRef, openScreen } from "../../navigation/routes";

/** Key by key, so that one which is added to the stored draft, or renamed on either side, is a type error. */
const sourceOfDraft = (draft: KeptDraft): DraftSource =>
  ({
    id: draft.id,
    now: draft.now,
    memo: draft.memo,
    text: draft.text,
    listId: draft.listId,
    day: draft.day,
    chosen: draft.chosen,
    paymentChoices: draft.paymentChoices,
    editedText: draft.editedText,
    editedPages: draft.editedPages,
  }) satisfies Record<keyof KeptDraft, unknown>;

/** The draft whose turn it is. It carries the rest of the queue. */
export function nextInQueue(queue: DraftSource["queue"]): DraftSource | undefined {
  const [next, ...waiting] = queue?.waiting ?? [];
  return next && queue && queue.total > 1 ? { ...next, queue: { ...queue, waiting } } : next;
}

/** Opens the first draft, in the camera's place if that is showing. The others follow in turn. */
export function reviewDrafts(drafts: KeptDraft[]): void {
  const first = nextInQueue({ total: drafts.length, waiting: drafts.map(sourceOfDraft) });
  if (!first) return;
  if (navigationRef.getCurrentRoute()?.name === "Capture")
    navigationRef.dispatch(StackActions.replace("ReviewCapture", first));
  else openScreen("ReviewCapture", first);
}
