import { useEffect } from "react";

import { forgetRecording } from "@packages/core/commands/memo/recordingCommands";
import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import { useNavigation } from "@react-navigation/native";

import { useCore } from "../../hooks/useCore";
import { useOnLeave } from "../../hooks/useOnLeave";
import type { ScreenProps } from "../../navigation/routes";
import { attempt } from "../../state/failures";
import { Text } from "../common/Text";
import { MemoPlayer } from "./MemoPlayer";
import { TranscriptionNotice } from "./TranscriptionNotice";
import { useTranscription } from "./useTranscription";

/** The memo on Review Capture. Its transcript becomes that screen's `text`, whenever it arrives. */
export function DraftMemo({ memo, text }: { memo: AttachmentDraft; text: string }) {
  const { store } = useCore();
  const navigation = useNavigation<ScreenProps<"ReviewCapture">["navigation"]>();
  const transcription = useTranscription(memo.filePath);

  useEffect(() => {
    if (transcription.text) navigation.setParams({ text: transcription.text });
  }, [navigation, transcription.text]);

  useOnLeave(() => attempt(() => store.write((tx) => forgetRecording(tx, memo.filePath))));

  return (
    <MemoPlayer memo={memo}>
      {text ? (
        <Text tone="muted" numberOfLines={3} className="my-2.5">
          {text}
        </Text>
      ) : (
        <TranscriptionNotice transcription={transcription} />
      )}
    </MemoPlayer>
  );
}
