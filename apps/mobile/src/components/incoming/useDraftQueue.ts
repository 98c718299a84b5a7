import { useEffect, useRef } from "react";

import { type DraftSource, navigationRef, openScreen } from "../../navigation/routes";
import { hasOpenScreen } from "./hasOpenScreen";

// During a Retake the camera replaces the draft's screen, so it counts as an open draft.
const isDrafting = () => hasOpenScreen("ReviewCapture", "Capture");

/** Opens the first draft at once, and each further one when the one before is saved or closed. */
export function useDraftQueue() {
  const waiting = useRef<DraftSource[]>([]);

  useEffect(
    () =>
      navigationRef.addListener("state", () => {
        const next = waiting.current.length > 0 && !isDrafting() && waiting.current.shift();
        if (next) openScreen("ReviewCapture", next);
      }),
    [],
  );

  return (drafts: DraftSource[]): void => {
    const total = drafts.length;
    const [first, ...others] = drafts.map((draft, index) =>
      total > 1 ? { ...draft, position: { number: index + 1, total } } : draft,
    );
    waiting.current.unshift(...others);
    if (first) openScreen("ReviewCapture", first);
  };
}
