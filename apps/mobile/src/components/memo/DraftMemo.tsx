import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";

import { Text } from "../common/Text";
import { MemoPlayer } from "./MemoPlayer";
import { TranscriptionNotice } from "./TranscriptionNotice";
import { useDraftMemo } from "./useDraftMemo";

/** The memo on Review Capture. */
export function DraftMemo({ memo, text }: { memo: AttachmentDraft; text: string }) {
  const transcription = useDraftMemo(memo);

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
