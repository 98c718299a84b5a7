import { eraseDeletedTasks } from "@packages/core/commands/review/eraseDeleted";
import { restoreTask } from "@packages/core/commands/task/deleteTasks";
import { readRecentlyDeleted } from "@packages/core/queries/review/recentlyDeleted";
import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import { listLabel } from "@packages/i18n/listLabel";

import { confirm } from "../../components/common/confirm";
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

  const restore = ({ id, title, list, completedAt }: TaskSummary) =>
    attempt(async () => {
      await store.write((tx) => restoreTask(tx, id));
      const destination = completedAt === null ? listLabel(list, t) : t("review.archive");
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
