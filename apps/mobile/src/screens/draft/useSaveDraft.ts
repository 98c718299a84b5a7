import { useState } from "react";

import { createTask } from "@packages/core/commands/task/createTasks";
import { describeFailure } from "@packages/core/lib/refusal";
import { forgetDraft } from "@packages/core/rows/draft/keptDrafts";
import { keepReading } from "@packages/core/services/media/readPhoto";
import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import { titleSchema } from "@packages/domain/task/taskSchema";

import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftSource } from "../../navigation/routes";
import { attempt } from "../../state/failures";
import type { DraftState } from "./useDraft";

export function useSaveDraft(
  { memo }: DraftSource,
  { draft, text, photoText, isTextEdited, reading, work }: DraftState,
  onSaved: (taskId: string) => void,
) {
  const core = useCore();
  const { t } = useTranslator();
  const { run, isBusy } = useSingleRun();
  const [hasTried, setHasTried] = useState(false);
  const { error } = titleSchema.safeParse(draft.title);

  async function save() {
    setHasTried(true);
    if (error) return;
    const photo = reading.status === "notStored" ? undefined : await work?.photo;
    const attachments: AttachmentDraft[] = [];
    if (photo) attachments.push({ kind: "photo", ...photo, ...photoText });
    if (memo) attachments.push(isTextEdited ? { ...memo, transcript: text } : memo);

    const taskId = await core.store.write(async (tx) => {
      await forgetDraft(tx, draft.id);
      return createTask(tx, { ...draft, attachments });
    });
    onSaved(taskId);
    if (photo && work && reading.status === "reading")
      attempt(() => keepReading(core, photo, work.lines));
  }

  return {
    save: () => run(save),
    isSaving: isBusy,
    titleError: hasTried && error ? describeFailure(error, t) : undefined,
  };
}
