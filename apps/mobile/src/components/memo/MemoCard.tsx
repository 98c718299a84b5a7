import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import Trash from "lucide-react-native/icons/trash";

import { useTranslator } from "../../hooks/useTranslator";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { Text } from "../common/Text";
import { MemoPlayer } from "./MemoPlayer";
import { TranscriptionNotice } from "./TranscriptionNotice";
import { useMemoCard } from "./useMemoCard";

export function MemoCard({ memo, readOnly }: { memo: Attachment; readOnly: boolean }) {
  const { t } = useTranslator();
  const { transcription, input, error, remove } = useMemoCard(memo);

  if (readOnly)
    return (
      <MemoPlayer memo={memo}>
        {input.value ? <Text className="py-2.5">{input.value}</Text> : null}
      </MemoPlayer>
    );
  return (
    <MemoPlayer
      memo={memo}
      action={<IconButton icon={Trash} tone="muted" label={t("memo.delete")} onPress={remove} />}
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
