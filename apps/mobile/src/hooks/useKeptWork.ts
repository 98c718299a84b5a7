import { useEffect, useEffectEvent, useMemo } from "react";

import type { WorkSlot } from "@packages/core/rows/unsaved/unsavedRows";
import type { Work, WorkKind } from "@packages/core/rows/unsaved/workSchema";
import { createWorkKeeper } from "@packages/core/services/unsaved/workKeeper";
import { i18n } from "@packages/i18n/translate";

import { showBackgroundFailure } from "../state/failures";
import { useCore } from "./useCore";

type Keeping<Kind extends WorkKind> = WorkSlot<Kind> & {
  /** Undefined while nothing is unsaved. Memoise it: each new object is written. */
  work: Work[Kind] | undefined;
  resume(kept: Work[Kind]): void;
  /** Leaves the database alone for now. */
  isOnHold?: boolean;
};

const showNotKept = (error: unknown) =>
  showBackgroundFailure(error, i18n.t("launch.keepingFailed"));

/** Makes unsaved work outlast the app. It outlasts its screen too, unless that calls the returned discard. */
export function useKeptWork<Kind extends WorkKind>(keeping: Keeping<Kind>): () => void {
  const { kind, subject, work, isOnHold } = keeping;
  const core = useCore();
  const resume = useEffectEvent(keeping.resume);
  const keeper = useMemo(
    () => createWorkKeeper(core, { kind, subject }, showNotKept),
    [core, kind, subject],
  );

  useEffect(() => (isOnHold ? undefined : keeper.open(resume)), [keeper, isOnHold]);
  useEffect(() => keeper.note(work), [keeper, work]);
  return keeper.discard;
}
