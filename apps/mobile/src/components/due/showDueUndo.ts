import { readDueStates } from "@packages/core/rows/task/taskRows";
import type { Command, Store } from "@packages/core/store/store";
import { undoUnlessChanged } from "@packages/core/store/undoUnlessChanged";

import { showUndo } from "../../state/toast";

/** The Undo toast for tasks that were just given another date, list or status. */
export const showDueUndo = (
  store: Store,
  message: string,
  tasks: { id: string }[],
  undo: Command<unknown>,
) =>
  showUndo(
    message,
    undoUnlessChanged(store, (db) => readDueStates(db, tasks), undo),
  );
