import { useEffect, useMemo } from "react";

import { readTypingContext } from "@packages/core/queries/quickAdd/typingContext";
import { isSameDue } from "@packages/domain/due/due";
import {
  type TypedEntry,
  readTypedEntry,
  withoutListTag,
} from "@packages/domain/quickAdd/readTypedEntry";
import { warmUpReader } from "@packages/domain/quickAdd/warmUpReader";
import type { ReadingContext } from "@packages/domain/suggestion/dates/readingContext";
import type { TaskDraft } from "@packages/domain/task/taskSchema";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useStable } from "../../hooks/useStable";

/** With nothing else to read, as after "Type instead", the title is read as quick add reads a line. */
export function useTypedTitle(
  isTyped: boolean,
  chosen: Partial<TaskDraft>,
  latestContext: ReadingContext,
): TypedEntry | undefined {
  const context = useStable(latestContext);
  const line = isTyped ? chosen.title : undefined;
  const stored = useLiveQuery(readTypingContext, Boolean(line));
  useEffect(() => {
    if (isTyped) warmUpReader(context);
  }, [isTyped, context]);
  const entry = useMemo(
    () => line && readTypedEntry(line, { ...context, ...stored }),
    [line, context, stored],
  );
  if (!line || !entry) return;

  // Words leave a title only when their meaning is kept.
  const { due = entry.due, repeatRule = entry.repeatRule } = chosen;
  const isKept = entry.repeatRule ? due && repeatRule : !entry.due || isSameDue(due, entry.due);
  return isKept ? entry : { ...withoutListTag(line, stored?.lists), due: entry.due };
}
