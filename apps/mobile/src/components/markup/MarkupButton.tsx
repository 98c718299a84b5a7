import type { Attachment } from "@packages/core/attachment/attachmentTables";

export const MarkupButton = (_props: { photo: Attachment }) => null; // SLOT
