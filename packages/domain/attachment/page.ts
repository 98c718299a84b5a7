import type { AttachmentDraft } from "./attachmentSchema";

export const PAGES_MAX = 30;

/** One photo of a task or of a draft. */
export type Page = Omit<AttachmentDraft, "kind"> & { id: string };
export type PageOwner = { taskId: string } | { draftId: string };

/** What suggestions are made from. */
export const textOfPage = ({ ocrText, ocrLines }: Omit<Page, "id">) => ({
  text: ocrText ?? "",
  lines: ocrLines ?? undefined,
});
