import type { TaskDetail } from "@packages/core/task/taskDetailQuery";
import type { Moment } from "@packages/domain/time/timeZone";

export const CatchUpBanner = (_props: { task: TaskDetail; now: Moment }) => null; // SLOT
