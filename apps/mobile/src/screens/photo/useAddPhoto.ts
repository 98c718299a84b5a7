import { addAttachment } from "@packages/core/commands/attachment/attachmentCommands";
import { readTaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { keepReading, readPhoto } from "@packages/core/services/media/readPhoto";
import { storePhoto } from "@packages/core/services/media/storePhoto";

import { offerAttachmentBack } from "../../components/task/offerAttachmentBack";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { attempt } from "../../state/failures";

export function useAddPhoto({ route, navigation }: ScreenProps<"AddPhoto">) {
  const core = useCore();
  const { t } = useTranslator();
  const { taskId } = route.params;

  async function attach(uri: string) {
    const photo = await storePhoto(core, uri);
    const replaced = await core.store.write(async (tx) => {
      const before = await readTaskDetail(tx.db, taskId);
      await addAttachment(tx, taskId, { kind: "photo", ...photo });
      return before?.photo;
    });
    if (navigation.isFocused()) navigation.goBack();
    if (replaced) offerAttachmentBack(core, replaced, t("task.photoReplaced"));
    attempt(() => keepReading(core, photo, readPhoto(core, photo)));
  }

  return attach;
}
