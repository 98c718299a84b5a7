import { useEffect } from "react";

import { forgetRecording } from "@packages/core/commands/memo/recordingCommands";
import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import { useNavigation } from "@react-navigation/native";

import { useCore } from "../../hooks/useCore";
import { useOnLeave } from "../../hooks/useOnLeave";
import type { ScreenProps } from "../../navigation/routes";
import { attempt } from "../../state/failures";
import { useTranscription } from "./useTranscription";

/** The memo's transcript becomes Review Capture's `text`, whenever it arrives. */
export function useDraftMemo(memo: AttachmentDraft) {
  const { store } = useCore();
  const navigation = useNavigation<ScreenProps<"ReviewCapture">["navigation"]>();
  const transcription = useTranscription(memo.filePath);

  useEffect(() => {
    if (transcription.text) navigation.setParams({ text: transcription.text });
  }, [navigation, transcription.text]);

  useOnLeave(() => attempt(() => store.write((tx) => forgetRecording(tx, memo.filePath))));

  return transcription;
}
