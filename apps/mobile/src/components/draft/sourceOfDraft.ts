import type { KeptDraft } from "@packages/core/rows/draft/keptDraftSchema";
import { waitingImagePath } from "@packages/core/rows/draft/keptDrafts";
import type { Files } from "@packages/platform/files";

import type { DraftSource } from "../../navigation/routes";

/** Key by key, so that one which is added to the stored draft, or renamed on either side, is a type error. */
export async function sourceOfDraft(files: Files, draft: KeptDraft): Promise<DraftSource> {
  const imageUri = draft.photo ? null : await files.uriOf(waitingImagePath(draft));
  return {
    imageUri: imageUri ?? undefined,
    id: draft.id,
    now: draft.now,
    photo: draft.photo,
    memo: draft.memo,
    text: draft.text,
    notes: draft.notes,
    listId: draft.listId,
    chosen: draft.chosen,
    editedText: draft.editedText,
  } satisfies Record<keyof KeptDraft | "imageUri", unknown>;
}
