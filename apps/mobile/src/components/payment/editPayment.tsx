import type { TypedPayment } from "@packages/domain/payment/editedPayment";
import { i18n } from "@packages/i18n/translate";

import { openSheet } from "../../state/sheets";
import { confirm } from "../common/confirm";
import { PaymentSheet } from "./PaymentSheet";
import type { PaymentEditing } from "./usePaymentForm";

/** A sheet can be swiped away by accident, so one with typed text asks, and comes back with it. */
export function editPayment(editing: PaymentEditing, kept?: TypedPayment): void {
  let unsaved = kept;

  async function askIfUnsaved() {
    if (!unsaved) return;
    const leaves = await confirm({
      title: i18n.t("common.unsavedTitle"),
      body: i18n.t("payment.unsaved"),
      confirmLabel: i18n.t("common.leave"),
      cancelLabel: i18n.t("draft.keep"),
    });
    if (!leaves) editPayment(editing, unsaved);
  }

  const note = (typed?: TypedPayment) => {
    unsaved = typed;
  };
  openSheet(<PaymentSheet {...editing} kept={kept} onUnsaved={note} />, askIfUnsaved);
}
