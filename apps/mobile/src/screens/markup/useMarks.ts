import { useState } from "react";

import { refusal } from "@packages/core/lib/refusal";
import { MARKS_MAX, type Mark, marksFromJson } from "@packages/domain/markup/markupSchema";
import { dequal } from "dequal";

import { useKeptWork } from "../../hooks/useKeptWork";
import { useOnLeave } from "../../hooks/useOnLeave";
import { showFailure } from "../../state/failures";

/** The marks on a photo, with every step since it was opened for undo and redo. */
export function useMarks(attachmentId: string, markupJson: string | null) {
  const [stored] = useState(() => marksFromJson(markupJson));
  const [{ steps, at }, setHistory] = useState({
    steps: [stored === "unreadable" ? [] : stored],
    at: 0,
  });
  const marks = steps[at] ?? [];

  const change = (edit: (before: Mark[]) => Mark[]) =>
    setHistory((history) => {
      const kept = history.steps.slice(0, history.at + 1);
      return { steps: [...kept, edit(kept.at(-1) ?? [])], at: kept.length };
    });

  const isChanged = !dequal(marks, steps[0]);
  const discard = useKeptWork({
    kind: "markup",
    subject: attachmentId,
    work: isChanged ? marks : undefined,
    resume: (kept) => change(() => kept),
  });
  useOnLeave(discard);

  return {
    marks,
    wasUnreadable: stored === "unreadable",
    isChanged,
    canUndo: at > 0,
    canRedo: at < steps.length - 1,
    undo: () => setHistory({ steps, at: at - 1 }),
    redo: () => setHistory({ steps, at: at + 1 }),
    add: (mark: Mark) =>
      marks.length < MARKS_MAX
        ? change((before) => [...before, mark])
        : showFailure(refusal("markup.full")),
    replace: (mark: Mark, moved: Mark) =>
      change((before) => before.map((other) => (other === mark ? moved : other))),
    remove: (mark: Mark) => change((before) => before.filter((other) => other !== mark)),
  };
}
