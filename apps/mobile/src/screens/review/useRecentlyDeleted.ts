import { eraseDeletedTasks } from "@packages/core/commands/review/eraseDeleted";
import { readRecentlyDeleted } from "@packages/core/queries/review/recentlyDeleted";
import type { TaskSummary } from "@packages/core/queries/task/taskSummary";

import { confirm } from "../../components/common/confirm";
import { useRestoreTask } from "../../components/list/useRestoreTask";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePaging } from "../../hooks/usePaging";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { showToast } from "../../state/toast";

export function useRecentlyDeleted() {
  const { store, runner } = useCore();
  const { t } = useTranslator();
  const { limit, showMore } = usePaging();
  const deleted = useLiveQuery(readRecentlyDeleted, limit);
  const restoreTask = useRestoreTask();

  const restore = ({ id, title, completedAt }: TaskSummary) =>
    restoreTask(id, (listName) => {
      const destination = completedAt === null ? listName : t("review.archive");
      showToast({ message: t("review.restored", { title, destination }) });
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
