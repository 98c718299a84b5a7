import { useState } from "react";

import type { WorkSlot } from "@packages/core/rows/unsaved/unsavedRows";
import type { WorkKind } from "@packages/core/rows/unsaved/workSchema";

import { useKeptWork } from "./useKeptWork";

type FieldKind = Extract<WorkKind, `${string}Field`>;

/** The text of a field that adds something on Return. Until then it outlasts the app. */
export function useAddField(slot: WorkSlot<FieldKind>, isOnHold?: boolean) {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const putBack = (earlier: string) => setText((typedSince) => earlier + typedSince);
  useKeptWork({ ...slot, work: text || undefined, resume: putBack, isOnHold });
  return { text, setText, error, setError, putBack };
}
