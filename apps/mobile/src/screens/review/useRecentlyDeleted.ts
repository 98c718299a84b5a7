import { eraseDeletedTasks } from "@packages/core/commands/review/eraseDeleted";
import { readRecentlyDeleted } from "@packages/core/queries/review/recentlyDeleted";
import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import { requireList } from "@packages/core/rows/list/listRows";
import { runDaysSetting } from "@packages/core/rows/sweep/runDaysSetting";
import { requireTask } from "@packages/core/rows/task/taskRows";
import { daysLeft } from "@packages/domain/sweep/deletedDays";
import { listLabel } from "@packages/i18n/listLabel";

import { confirm } from "../../components/common/confirm";
import { showDueUndo } from "../../components/due/showDueUndo";
import { useRestoreTasks } from "../../components/list/useRestoreTasks";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePaging } from "../../hooks/usePaging";
import { useSetting } from "../../hooks/useSetting";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";

export function useRecentlyDeleted() {
  const { store, runner } = useCore();
  const { t } = useTranslator();
  const { limit, showMore } = usePaging();
  const deleted = useLiveQuery(readRecentlyDeleted, limit);
  const [runDays] = useSetting(runDaysSetting);
  const now = useNow().instant;
  const restoreTasks = useRestoreTasks();

  /** One whose days are up still waits for the sweep. */
  const daysLeftOf = ({ deletedAt }: TaskSummary) =>
    Math.max(1, daysLeft(deletedAt ?? now, now, runDays ?? []));

  const restore = ({ id, title, completedAt }: TaskSummary) =>
    restoreTasks([id], async ({ tasks, undo }) => {
      const list = await store.read(async (db) =>
        requireList(db, (await requireTask(db, id)).listId),
      );
      const destination = completedAt === null ? listLabel(list, t) : t("review.archive");
      showDueUndo(store, t("review.restored", { title, destination }), tasks, undo);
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

  return {
    deleted: runDays && deleted,
    daysLeftOf,
    restore,
    eraseAll,
    showMore: () => showMore(deleted?.tasks.length ?? 0),
  };
}
