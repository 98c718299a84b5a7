import type { SharedDraft } from "@packages/core/queries/incoming/routeArrival";
import type { Core } from "@packages/core/services/core";

import { openPdfs } from "../pdf/openPdfs";

/** Gives each shared PDF its pages. One that gets none is left out. */
export async function withPdfPages(core: Core, drafts: SharedDraft[]) {
  const files = drafts.flatMap(({ pdf }) => pdf ?? []);
  if (files.length === 0) return drafts;
  const letters = await openPdfs(core, files);
  return drafts.flatMap(({ pdf, ...draft }) => {
    const images = pdf ? letters[files.indexOf(pdf)] : draft.images;
    return images?.length ? { ...draft, images } : [];
  });
}
