import type { Attachment } from "@packages/core/attachment/attachmentTables";
import type { TaskDetail } from "@packages/core/task/taskDetailQuery";

export const SplitTaskRow = (_props: { task: TaskDetail; photo: Attachment }) => null; // SLOT
