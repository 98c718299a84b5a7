import { paymentCell, repeatCell, stepsCell } from "@packages/domain/import/csv/ownCells";
import { groupBy } from "@packages/domain/lib/groupBy";
import { undatedPayment } from "@packages/domain/template/undatedPayment";
import { mapInTurns } from "@packages/domain/time/giveWay";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import { describeRepeat } from "@packages/i18n/describeRepeat";
import { listLabel } from "@packages/i18n/listLabel";
import type { Translator } from "@packages/i18n/translator";
import { and, desc, eq, getTableColumns, or } from "drizzle-orm";

import { readLists } from "../../rows/list/listRows";
import { lists } from "../../rows/list/listTables";
import { payments } from "../../rows/payment/paymentTables";
import { type Step, steps } from "../../rows/step/stepTables";
import { repeatingColumns } from "../../rows/task/taskRows";
import { type Task, tasks } from "../../rows/task/taskTables";
import { asOneColumn } from "../../store/asOneColumn";
import type { Db } from "../../store/store";
import { toDoIn } from "../list/listQueries";

const COLUMNS = [
  "title",
  "date",
  "time",
  "list",
  "notes",
  "repeat",
  "steps",
  "payment",
  "done",
] as const;

/** A header, the open tasks and then the done ones: of one list, or of all. */
export async function readExportRows(
  db: Db,
  translator: Translator,
  { date: today, zone }: Moment,
  listId?: string,
) {
  const { t } = translator;
  const names = new Map((await readLists(db)).map((list) => [list.id, listLabel(list, t)]));
  const packedStep = asOneColumn<Step>(getTableColumns(steps));
  const allSteps = await packedStep.read(
    db.select({ step: packedStep.column }).from(steps).orderBy(steps.sortIndex),
  );
  const stepsOf = groupBy(allSteps, ({ taskId }) => taskId);
  const packedPayment = asOneColumn<typeof payments.$inferSelect>(getTableColumns(payments));
  const allPayments = await packedPayment.read(
    db.select({ payment: packedPayment.column }).from(payments),
  );
  const paymentsOf = groupBy(allPayments, ({ taskId }) => taskId);
  const { id, status, title, notes, completedAt } = tasks;
  const fields = {
    id,
    status,
    listId: tasks.listId,
    title,
    notes,
    completedAt,
    ...repeatingColumns,
  };
  const packed = asOneColumn<Pick<Task, keyof typeof fields>>(fields);
  const query = db
    .select({ task: packed.column })
    .from(tasks)
    .innerJoin(lists, eq(lists.id, tasks.listId))
    .where(
      and(
        or(eq(status, "done"), toDoIn(lists.id, today)),
        listId ? eq(tasks.listId, listId) : undefined,
      ),
    )
    .orderBy(desc(tasks.status), lists.sortIndex, tasks.sortIndex);

  return {
    listName: listId && names.get(listId),
    header: COLUMNS.map((column) => t(`imports.columns.${column}`)),
    rows: await mapInTurns(await packed.read(query), (task) => [
      task.title,
      task.due?.date ?? "",
      task.due?.time ?? "",
      names.get(task.listId) ?? "",
      task.notes,
      // An older instance that was reopened is to do just once.
      task.repeatRule && !(task.status === "open" && task.successorId)
        ? repeatCell(describeRepeat(task.repeatRule, translator), task)
        : "",
      stepsCell(stepsOf.get(task.id) ?? []),
      (paymentsOf.get(task.id) ?? [])
        // The cell can't say which date an amount is for.
        .map((own) => paymentCell(task.status === "open" ? undatedPayment(own) : own))
        .join(),
      task.completedAt === null ? "" : momentAt(task.completedAt, zone).date,
    ]),
  };
}
