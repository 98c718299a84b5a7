import type { Core } from "@packages/core/core";
import { takeBackTasks } from "@packages/core/task/takeBackTasks";
import { i18n } from "@packages/i18n/translate";

import { showUndo } from "../common/toast";

export const showCreated = ({ store }: Core, taskIds: string[]) =>
  showUndo(i18n.t("pro.created", { count: taskIds.length }), () =>
    store.write((tx) => takeBackTasks(tx, taskIds)),
  );
