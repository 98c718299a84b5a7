import { useEffect } from "react";

import type { KeptDraft } from "@packages/core/rows/draft/keptDraftSchema";
import { forgetDraft, keepDraft } from "@packages/core/rows/draft/keptDrafts";

import { useCore } from "../../hooks/useCore";
import { useOnLeave } from "../../hooks/useOnLeave";
import { useStable } from "../../hooks/useStable";
import { attempt } from "../../state/failures";

/** Keeps a draft in the database while its screen is open, since the app can be ended at any moment. */
export function useKeptDraft(title: string, latest: KeptDraft, isWorthKeeping: boolean): void {
  const { store } = useCore();
  const draft = useStable(latest);

  useEffect(() => {
    if (isWorthKeeping) attempt(() => store.write((tx) => keepDraft(tx, title, draft)));
  }, [store, title, draft, isWorthKeeping]);
  useOnLeave(() => attempt(() => store.write((tx) => forgetDraft(tx, draft.id))));
}
