import type { Suggestion } from "../suggestion/suggestTask";

/** Why a letter seems to go on: it says so, or it is a bill that names no deadline. */
export function signOfMissingPage({ document, due }: Suggestion, pageCount: number) {
  if (document?.statedPages) return document.statedPages > pageCount ? "counted" : null;
  return document?.kind === "bill" && !due ? "noDeadline" : null;
}
