import { useRef, useState } from "react";

import { saveDraft } from "@packages/core/commands/draft/saveDraft";
import { describeFailure } from "@packages/core/lib/refusal";
import { titleSchema } from "@packages/domain/task/taskSchema";

import { confirm } from "../../components/common/confirm";
import { useLeaveGuard } from "../../components/common/useLeaveGuard";
import { nextInQueue } from "../../components/draft/draftQueue";
import { useCore } from "../../hooks/useCore";
import { useOnLeave } from "../../hooks/useOnLeave";
import { useBusyRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { type ScreenProps, openScreen } from "../../navigation/routes";
import { showToast } from "../../state/toast";
import type { DraftState } from "./useDraft";
import { useWhenReady } from "./useWhenReady";

type Destination = "task" | "camera";

/** Saves the draft, and decides what follows it. */
export function useSaveDraft(
  { route, navigation }: ScreenProps<"ReviewCapture">,
  state: DraftState,
) {
  const { store } = useCore();
  const { t } = useTranslator();
  const { run, isBusy } = useBusyRun();
  const [hasTried, setHasTried] = useState(false);
  const { memo, listId, day, queue } = route.params;
  const { text, editedPages } = state;
  const isReading = state.isReading || state.hasUnreadCodes;
  const draft = { ...state.draft, title: state.savedTitle };
  const { error } = titleSchema.safeParse(draft.title);

  const allowLeaving = useLeaveGuard(state.isTouched || state.pages.length > 0 || Boolean(memo), {
    title: t("draft.discardTitle"),
    body: t("draft.discardBody"),
    confirmLabel: t("draft.discard"),
    cancelLabel: t("draft.keep"),
  });
  // A queue also goes on after a draft that was discarded or split.
  const next = nextInQueue(queue);
  const isSaved = useRef(false);
  useOnLeave(() => next && !isSaved.current && openScreen("ReviewCapture", next));

  function leaveFor(destination: Destination, taskId: string) {
    isSaved.current = true;
    allowLeaving();
    if (!next && destination === "task") return navigation.replace("TaskDetail", { taskId });
    if (next) navigation.replace("ReviewCapture", next);
    else navigation.replace("Capture", { listId, day });
    showToast({ message: t("quickAdd.added", { title: draft.title }) });
  }

  const agreesToLeaveOut = () =>
    confirm({
      title: t("page.leaveOutTitle"),
      body: t("page.leaveOutBody"),
      confirmLabel: t("page.leaveOut"),
    });

  async function save(destination: Destination) {
    setHasTried(true);
    if (error || (state.notStored && !(await agreesToLeaveOut()))) return;
    const attachments = memo && [state.isTextEdited ? { ...memo, transcript: text } : memo];
    const review = { editedPages, isReading, sender: state.suggestion.document?.sender };
    leaveFor(
      destination,
      await store.write((tx) => saveDraft(tx, { ...draft, attachments }, review)),
    );
  }

  const { ask, isWaiting } = useWhenReady(
    !state.isStoring && !state.isBehind,
    (destination: Destination) => run(() => save(destination)),
  );
  return {
    save: ask,
    isSaving: isBusy || isWaiting,
    titleError: hasTried && error ? describeFailure(error, t) : undefined,
  };
}
