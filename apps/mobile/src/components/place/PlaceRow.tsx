import type { TaskDetail } from "@packages/core/task/taskDetailQuery";

export const PlaceRow = (_props: { task: TaskDetail }) => null; // SLOT
