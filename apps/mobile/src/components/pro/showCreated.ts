import { takeBackTasks } from "@packages/core/commands/task/takeBackTasks";
import type { Core } from "@packages/core/services/core";
import { i18n } from "@packages/i18n/translate";

import { showUndo } from "../../state/toast";

export const showCreated = ({ store }: Core, taskIds: string[]) =>
  showUndo(i18n.t("pro.created", { count: taskIds.length }), () =>
    store.write((tx) => takeBackTasks(tx, taskIds)),
  );
