import type { AttachmentDraft } from "../attachment/attachmentSchema";

export type SplitPhoto = Omit<AttachmentDraft, "kind">;
