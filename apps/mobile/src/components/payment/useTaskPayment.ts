import { setPayment } from "@packages/core/commands/payment/paymentCommands";
import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { findPayment } from "@packages/core/rows/payment/paymentRows";
import { readPaymentOf } from "@packages/core/services/payment/readPayment";
import { undoUnlessChanged } from "@packages/core/store/undoUnlessChanged";
import type { Payment } from "@packages/domain/payment/paymentSchema";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { showUndo } from "../../state/toast";
import { editPayment } from "./editPayment";

/** Opens a task's payment. A new one starts from what can be read on the pages. */
export function useTaskPayment(task: TaskDetail): () => void {
  const core = useCore();
  const { t } = useTranslator();
  const { store } = core;
  const { id, payment, pages } = task;

  async function save(edited: Payment | null) {
    await store.write((tx) => setPayment(tx, id, edited));
    if (edited) return;
    showUndo(
      t("payment.removed"),
      undoUnlessChanged(
        store,
        (db) => findPayment(db, id),
        (tx) => setPayment(tx, id, payment),
      ),
    );
  }

  return () =>
    editPayment({
      payment,
      pages,
      reading: !payment && pages.length > 0 ? readPaymentOf(core, task) : undefined,
      onSave: save,
    });
}
