import { listLabel } from "@packages/core/list/listLabel";
import { eraseDeletedTasks, readRecentlyDeleted } from "@packages/core/review/recentlyDeleted";
import { restoreTask } from "@packages/core/task/deleteTasks";
import type { TaskSummary } from "@packages/core/task/taskSummary";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePaging } from "../../hooks/usePaging";
import { useWording } from "../../hooks/useWording";
import { confirm } from "../common/confirm";
import { attempt, showToast } from "../common/toast";

export function useRecentlyDeleted() {
  const { store, runner } = useCore();
  const { t } = useWording();
  const { limit, showMore } = usePaging();
  const deleted = useLiveQuery(readRecentlyDeleted, limit);

  const restore = ({ id, title, list, completedAt }: TaskSummary) =>
    attempt(async () => {
      await store.write((tx) => restoreTask(tx, id));
      const place = completedAt === null ? listLabel(list, t) : t("review.archive");
      showToast({ message: t("review.restored", { title, place }) });
    });

  const eraseAll = () =>
    attempt(async () => {
      const isConfirmed = await confirm({
        title: t("review.eraseTitle", { count: deleted?.count ?? 0 }),
        body: t("review.eraseBody"),
        confirmLabel: t("review.erase"),
      });
      if (!isConfirmed) return;
      await store.write(eraseDeletedTasks);
      await runner.reconcile(["sweep"]);
    });

  return { deleted, restore, eraseAll, showMore: () => showMore(deleted?.tasks.length ?? 0) };
}
