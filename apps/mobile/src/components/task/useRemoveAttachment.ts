import { removeAttachment } from "@packages/core/commands/attachment/attachmentCommands";
import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";

import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";
import { offerAttachmentBack } from "./offerAttachmentBack";

/** Removes a proof photo or a memo, and offers it back under `message`. */
export function useRemoveAttachment() {
  const core = useCore();
  return (attachment: Attachment, message: string) =>
    attempt(async () => {
      await core.store.write((tx) => removeAttachment(tx, attachment.id));
      offerAttachmentBack(core, attachment, message);
    });
}
