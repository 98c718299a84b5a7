import { differsFromPrint } from "@packages/domain/payment/differsFromPrint";
import Banknote from "lucide-react-native/icons/banknote";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Icon } from "../../components/common/Icon";
import { Row } from "../../components/common/Row";
import { editPayment } from "../../components/payment/editPayment";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftState } from "./useDraft";

export function DraftPaymentRow({
  state: { draft, pages, correctPayment },
}: {
  state: DraftState;
}) {
  const { t, money } = useTranslator();
  const { payment } = draft;
  if (!payment) return null;
  const differs = differsFromPrint(payment);

  return (
    <Row
      icon={differs ? TriangleAlert : Banknote}
      label={t("payment.toPay")}
      value={payment.amount ? money.shown(payment.amount, payment.currency) : t("payment.noAmount")}
      detail={differs ? t("payment.differs") : undefined}
      onPress={() => editPayment({ payment, pages, onSave: correctPayment })}
    >
      <Icon as={ChevronRight} tone="muted" />
    </Row>
  );
}
