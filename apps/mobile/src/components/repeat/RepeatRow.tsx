import type { TaskDetail } from "@packages/core/task/taskDetailQuery";
import type { Moment } from "@packages/domain/time/timeZone";

export const RepeatRow = (_props: { task: TaskDetail; now: Moment }) => null; // SLOT
