import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import { Keyboard } from "react-native";
import { create } from "zustand";

/** `screenId` is null while no screen is selecting. */
type Selection = { screenId: string | null; tasks: ReadonlyMap<string, TaskSummary> };

const NONE: Selection = { screenId: null, tasks: new Map() };

export const useSelection = create(() => NONE);

export const useIsSelecting = () => useSelection(({ screenId }) => screenId !== null);

export function select(screenId: string | null, tasks: TaskSummary[]): void {
  Keyboard.dismiss();
  useSelection.setState({ screenId, tasks: new Map(tasks.map((task) => [task.id, task])) });
}

export function toggleSelected(task: TaskSummary): void {
  const tasks = new Map(useSelection.getState().tasks);
  if (!tasks.delete(task.id)) tasks.set(task.id, task);
  useSelection.setState({ tasks });
}

export const endSelection = () => useSelection.setState(NONE);
