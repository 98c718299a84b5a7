import {
  editAttachment,
  removeAttachment,
} from "@packages/core/commands/attachment/attachmentCommands";
import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import Trash from "lucide-react-native/icons/trash";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { Text } from "../common/Text";
import { useSavedText } from "../common/useSavedText";
import { offerAttachmentBack } from "../task/offerAttachmentBack";
import { MemoPlayer } from "./MemoPlayer";
import { TranscriptionNotice } from "./TranscriptionNotice";
import { useTranscription } from "./useTranscription";

export function MemoCard({ memo, readOnly }: { memo: Attachment; readOnly: boolean }) {
  const core = useCore();
  const { t } = useTranslator();
  const transcription = useTranscription(memo.filePath);
  const { input, error } = useSavedText(memo.transcript || transcription.text, (transcript) =>
    core.store.write((tx) => editAttachment(tx, memo.id, { transcript })),
  );

  async function remove() {
    await core.store.write((tx) => removeAttachment(tx, memo.id));
    offerAttachmentBack(core, memo, t("memo.deleted"));
  }

  if (readOnly)
    return (
      <MemoPlayer memo={memo}>
        {input.value ? <Text className="py-2.5">{input.value}</Text> : null}
      </MemoPlayer>
    );
  return (
    <MemoPlayer
      memo={memo}
      action={
        <IconButton
          icon={Trash}
          tone="muted"
          label={t("memo.delete")}
          onPress={() => attempt(remove)}
        />
      }
    >
      <Input
        label={t("memo.transcript")}
        placeholder={t("memo.typeTranscript")}
        multiline
        {...input}
      />
      <FieldError message={error} />
      {input.value === "" && <TranscriptionNotice transcription={transcription} />}
    </MemoPlayer>
  );
}
