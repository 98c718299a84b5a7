import { useState } from "react";

import {
  addSteps,
  moveStep,
  removeStep,
  renameStep,
  tickStep,
} from "@packages/core/commands/step/stepCommands";
import { describeFailure } from "@packages/core/lib/refusal";
import type { Step } from "@packages/core/rows/step/stepTables";
import { pastedLines } from "@packages/domain/text/pastedLines";

import { useAddField } from "../../hooks/useAddField";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { showUndo } from "../../state/toast";
import { useSavedText } from "../common/useSavedText";

export function useStep(step: Step) {
  const { store } = useCore();
  const { t } = useTranslator();
  // A tick shows at once, and not only when the whole task has been read again.
  const [tapped, setTapped] = useState<boolean>();
  if (tapped === step.isDone) setTapped(undefined);
  const isDone = tapped ?? step.isDone;

  async function toggle() {
    setTapped(!isDone);
    if (!(await attempt(() => store.write((tx) => tickStep(tx, step, !isDone)))))
      setTapped(undefined);
  }

  return {
    isDone,
    toggle,
    title: useSavedText(step.title, (text) => store.write((tx) => renameStep(tx, step, text))),
    move: (position: number) => attempt(() => store.write((tx) => moveStep(tx, step, position))),
    remove: () =>
      attempt(async () => {
        const removed = await store.write((tx) => removeStep(tx, step));
        showUndo(t("steps.removed", { title: step.title }), () =>
          store.write((tx) => moveStep(tx, removed, removed.sortIndex)),
        );
      }),
  };
}

/** The field under the steps. Return adds a step for each line in it, so a list can be pasted. */
export function useNewSteps(taskId: string, onAdded: () => void) {
  const { store } = useCore();
  const { t } = useTranslator();
  const { text, setText, error, setError } = useAddField({ kind: "stepField", subject: taskId });

  async function add(titles: string[]) {
    await store.write((tx) => addSteps(tx, taskId, titles));
    onAdded();
  }

  async function submit() {
    const { items: titles, leftOut } = pastedLines(text);
    // A heading or a ticked line stays in the field, so that nothing is dropped unseen.
    setText(leftOut.join("\n"));
    setError(undefined);
    if (titles.length === 0) return;
    await add(titles).catch((failure) => {
      setText(text);
      setError(describeFailure(failure, t));
    });
  }

  return { text, setText, error, submit, accept: (titles: string[]) => attempt(() => add(titles)) };
}
