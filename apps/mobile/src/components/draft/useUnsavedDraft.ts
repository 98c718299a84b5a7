import { findNewestDraft, findNewestDraftTitle } from "@packages/core/rows/draft/keptDrafts";
import { shorten } from "@packages/domain/text/shorten";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { attempt } from "../../state/failures";
import { reviewDrafts } from "./draftQueue";

/** The newest draft that was neither saved nor discarded, if there is one. */
export function useUnsavedDraft() {
  const { store } = useCore();
  const draft = useLiveQuery(findNewestDraftTitle);
  if (!draft) return null;

  async function resume() {
    // For a moment the banner still shows a draft that has just been saved or discarded.
    const next = await store.read(findNewestDraft);
    if (next) reviewDrafts([next.content]);
  }
  return { title: shorten(draft.title.trim()), resume: () => attempt(resume) };
}
