import type { TypedEntry } from "@packages/domain/quickAdd/readTypedEntry";
import { withWarnings } from "@packages/domain/reminder/reminderSet";
import type { ChangeSource } from "@packages/domain/task/taskHistory";
import type { TaskDraft } from "@packages/domain/task/taskSchema";

import { readDefaultReminders } from "../../rows/reminder/reminderSettings";
import type { Tx } from "../../store/store";
import { createTasks } from "../task/createTasks";

/** A typed warning comes on top of the default reminders. */
export async function addTypedTasks(
  tx: Tx,
  entries: (TaskDraft & Pick<TypedEntry, "warning">)[],
  source?: ChangeSource,
): Promise<string[]> {
  const defaults = entries.some(({ warning }) => warning) && (await readDefaultReminders(tx.db));
  const drafts = entries.map(({ warning, ...draft }) =>
    defaults && warning ? { ...draft, reminders: withWarnings(defaults, [warning]) } : draft,
  );
  return createTasks(tx, drafts, source);
}
