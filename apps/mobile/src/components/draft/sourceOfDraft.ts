import type { KeptDraft } from "@packages/core/rows/draft/draftTables";
import { waitingImagePath } from "@packages/core/rows/draft/keptDrafts";
import type { Files } from "@packages/platform/files";

import type { DraftSource } from "../../navigation/routes";

export async function sourceOfDraft(files: Files, draft: KeptDraft): Promise<DraftSource> {
  const imageUri = draft.photo ? null : await files.uriOf(waitingImagePath(draft));
  return imageUri ? { ...draft, imageUri } : draft;
}
