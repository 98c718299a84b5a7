import {
  type BulkChange,
  completeSelected,
  dateSelected,
  deleteSelected,
  moveSelected,
} from "@packages/core/commands/selection/changeSelected";
import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import { requireList } from "@packages/core/rows/list/listRows";
import type { Command } from "@packages/core/store/store";
import type { WallDate } from "@packages/domain/time/wallTime";
import { listLabel } from "@packages/i18n/listLabel";

import { buzzSuccess } from "../../device/haptics";
import { useCore } from "../../hooks/useCore";
import { useNow } from "../../hooks/useNow";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { endSelection, useSelection } from "../../state/selection";
import { openSheet } from "../../state/sheets";
import { showToast } from "../../state/toast";
import { showDueUndo } from "../due/showDueUndo";
import { ListPickerSheet } from "../list/ListPickerSheet";
import { useRestoreTasks } from "../list/useRestoreTasks";
import { useCompletion } from "../task/useCompletion";
import { DaySheet } from "./DaySheet";
import { ProofQuestionSheet } from "./ProofQuestionSheet";

const idsOf = (tasks: TaskSummary[]) => tasks.map((task) => task.id);

export function useSelectionActions() {
  const { store } = useCore();
  const { t, formats } = useTranslator();
  const today = useNow().date;
  const run = useSingleRun();
  const completion = useCompletion();
  const restoreTasks = useRestoreTasks();
  const selected = [...useSelection((selection) => selection.tasks).values()];
  const open = selected.filter((task) => task.status === "open");

  function report({ tasks, undo }: BulkChange, describe: (count: number) => string) {
    if (tasks.length === 0) showToast({ message: t("selection.unchanged") });
    else showDueUndo(store, describe(tasks.length), tasks, undo);
  }

  async function apply(command: Command<BulkChange>, describe: (count: number) => string) {
    const change = await store.write(command);
    // The list is read again first, so that its rows are drawn once. The toast shows meanwhile.
    const listRead = store.settled();
    report(change, describe);
    await listRead;
    endSelection();
  }

  const completeThese = (tasks: TaskSummary[]) =>
    run(async () => {
      await apply(
        (tx) => completeSelected(tx, idsOf(tasks)),
        (count) => t("selection.completed", { count }),
      );
      buzzSuccess();
    });

  function complete() {
    const others = open.filter((task) => !task.requireProof);
    if (others.length === open.length) return completeThese(open);
    if (open[0] && open.length === 1) return completion.complete(open[0]);
    openSheet(
      <ProofQuestionSheet
        count={open.length - others.length}
        onSkipPhotos={() => completeThese(open)}
        onLeaveOpen={others.length > 0 ? () => completeThese(others) : undefined}
      />,
    );
  }

  const setDate = (date: WallDate | null) =>
    run(() =>
      apply(
        (tx) => dateSelected(tx, idsOf(open), date),
        (count) =>
          date
            ? t("selection.dated", { count, day: formats.day(date, today) })
            : t("selection.undated", { count }),
      ),
    );

  const moveTo = (listId: string) =>
    run(async () => {
      const list = listLabel(await store.read((db) => requireList(db, listId)), t);
      await apply(
        (tx) => moveSelected(tx, idsOf(selected), listId),
        (count) => t("selection.moved", { count, list }),
      );
    });

  return {
    hasAny: selected.length > 0,
    hasOpen: open.length > 0,
    complete,
    pickDate: () =>
      openSheet(<DaySheet hasRepeats={open.some((task) => task.repeats)} onPick={setDate} />),
    pickList: () => openSheet(<ListPickerSheet onChange={moveTo} />),
    remove: () =>
      run(() =>
        apply(
          (tx) => deleteSelected(tx, idsOf(selected)),
          (count) => t("selection.deleted", { count }),
        ),
      ),
    restore: () =>
      restoreTasks(idsOf(selected), (change) => {
        endSelection();
        report(change, (count) => t("selection.restored", { count }));
      }),
  };
}
