import type { DueKind } from "../reminder/reminderSet";
import type { DocumentFacts } from "../suggestion/readDocument";

const DUE_KINDS = {
  bill: "deadline",
  form: "deadline",
  appointment: "appointment",
  nothing: undefined,
} as const;

/** Which default reminders a document's date gets. */
export const dueKindOf = (document: DocumentFacts | null): DueKind | undefined =>
  DUE_KINDS[document?.kind ?? "nothing"];
