import { completeWithProof } from "@packages/core/commands/proof/proofCommands";
import { findOpenInstance } from "@packages/core/queries/repeat/findOpenInstance";
import { readSuccessor } from "@packages/core/queries/repeat/successorQueries";
import { findTask } from "@packages/core/rows/task/taskRows";
import { storePhoto } from "@packages/core/services/media/storePhoto";
import type { StoredPhoto } from "@packages/domain/attachment/storedPhoto";

import { offerAttachmentBack } from "../../components/task/offerAttachmentBack";
import { useCompletion } from "../../components/task/useCompletion";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { attempt } from "../../state/failures";

export function useProof({ route, navigation }: ScreenProps<"Proof">) {
  const core = useCore();
  const { t } = useTranslator();
  const { offerUndo } = useCompletion();
  const { taskId, ...completion } = route.params;
  const title = useLiveQuery(findTask, taskId)?.title ?? "";
  const isOpen = Boolean(useLiveQuery(findOpenInstance, taskId, completion.occurrence));

  /** A new photo is shown on its task, except in Focus, which moves on to the next one. */
  function showPhotoOf(params: { taskId: string }): void {
    const below = navigation.getState().routes.at(-2);
    const isItsTask =
      below?.params && "taskId" in below.params && below.params.taskId === params.taskId;
    if (below?.name === "Focus" || isItsTask) navigation.goBack();
    else navigation.replace("TaskDetail", params);
  }

  async function finish(photo: StoredPhoto | null): Promise<void> {
    // Closing the camera leaves the task as it is, even while the photo is being stored.
    if (!navigation.isFocused()) return;
    const tick = await core.store.write((tx) => completeWithProof(tx, taskId, photo, completion));
    if (tick.didComplete)
      offerUndo(title, tick, await core.store.read((db) => readSuccessor(db, tick.taskId)));
    else if (tick.replacedProof) offerAttachmentBack(core, tick.replacedProof, t("proof.replaced"));

    if (!navigation.isFocused()) return;
    if (photo) showPhotoOf({ taskId: tick.taskId });
    else navigation.goBack();
  }

  return {
    title,
    isOpen,
    keepPhoto: async (uri: string) => finish(await storePhoto(core, uri)),
    skipPhoto: () => attempt(() => finish(null)),
  };
}
