import { createContext, use } from "react";

import type { TaskSummary } from "@packages/core/queries/task/taskSummary";

import { buzzLift } from "../device/haptics";
import { select, toggleSelected, useSelection } from "../state/selection";

/** Set by `Selectable`. Elsewhere, rows can't be selected. */
export const SelectableScreenId = createContext<string | null>(null);

/** For a part of a `Selectable`. A selection on another screen doesn't draw it again. */
export function useIsSelectingHere(): boolean {
  const screenId = use(SelectableScreenId);
  return useSelection((selection) => screenId !== null && selection.screenId === screenId);
}

export type RowSelection = ReturnType<typeof useRowSelection>;

export function useRowSelection(task: TaskSummary) {
  const screenId = use(SelectableScreenId);
  const isSelected = useSelection((selection) =>
    screenId && selection.screenId === screenId ? selection.tasks.has(task.id) : undefined,
  );
  return { screenId, isSelecting: isSelected !== undefined, isSelected: Boolean(isSelected) };
}

export function selectionHandlers(task: TaskSummary, { screenId, isSelecting }: RowSelection) {
  const start = () => {
    buzzLift();
    select(screenId, [task]);
  };
  const toggle = isSelecting ? () => toggleSelected(task) : undefined;
  return {
    /** It stays set once selecting has begun, or a phone would take the finger's lift for a tap. */
    onLongPress: screenId ? (toggle ?? start) : undefined,
    /** For any tap on the row, in place of what that does otherwise. */
    toggle,
  };
}
