import { editAttachment } from "@packages/core/commands/attachment/attachmentCommands";
import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { useSavedText } from "../common/useSavedText";
import { useRemoveAttachment } from "../task/useRemoveAttachment";
import { useTranscription } from "./useTranscription";

export function useMemoCard(memo: Attachment) {
  const core = useCore();
  const { t } = useTranslator();
  const removeWithUndo = useRemoveAttachment();
  const transcription = useTranscription(memo.filePath);
  const { input, error } = useSavedText(memo.transcript || transcription.text, (transcript) =>
    core.store.write((tx) => editAttachment(tx, memo.id, { transcript })),
  );
  return { transcription, input, error, remove: () => removeWithUndo(memo, t("memo.deleted")) };
}
