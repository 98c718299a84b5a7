import type { TaskDraft } from "@packages/domain/task/taskSchema";

import type { Reading } from "../draft/usePhotoReading";

export const SplitDraftButton = (_props: { draft: TaskDraft; reading: Reading }) => null; // SLOT
