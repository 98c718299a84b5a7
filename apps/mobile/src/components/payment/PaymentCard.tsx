import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { accountKindOf, transferFields } from "@packages/domain/payment/accountKind";
import { differsFromPrint } from "@packages/domain/payment/differsFromPrint";
import { paymentToMake } from "@packages/domain/payment/discount";
import { instalmentsLeft } from "@packages/domain/payment/paymentOn";
import type { Payment } from "@packages/domain/payment/paymentSchema";
import { writeEpcCode } from "@packages/domain/paymentCode/writeEpcCode";
import { pastedValue, shownValue } from "@packages/i18n/describePayment";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import QrCode from "lucide-react-native/icons/qr-code";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Banner } from "../common/Banner";
import { Icon } from "../common/Icon";
import { Row, RowCard } from "../common/Row";
import { Text } from "../common/Text";
import { TextButton } from "../common/TextButton";
import { useTaskEdit } from "../task/useTaskEdit";
import { EpcCodeSheet } from "./EpcCodeSheet";
import { InstalmentsRow } from "./InstalmentsRow";
import { PaymentValue } from "./PaymentValue";
import { useTaskPayment } from "./useTaskPayment";

type Props = { task: TaskDetail; payment: Payment };

export function PaymentCard({ task, payment: stored }: Props) {
  const translator = useTranslator();
  const { t, formats, money, region } = translator;
  const edit = useTaskPayment(task);
  const editTask = useTaskEdit(task.id);
  const isOpen = task.status === "open";
  const { date: today } = useNow();
  const payment = paymentToMake(stored, task, today);
  const dates = instalmentsLeft(stored);
  // A repeat of another kind is the person's own choice.
  const offersInstalments =
    isOpen && dates.length > 1 && (!task.repeatRule || task.repeatRule.dates);
  const warning =
    stored.amount && !payment.amount
      ? t("payment.discountEnded")
      : differsFromPrint(payment) && t("payment.differs");
  const code = isOpen && writeEpcCode(payment);
  const sources = Object.values(payment.sources).flatMap((source) => source ?? []);
  const numbers = task.pages.flatMap(({ filePath }, index) =>
    sources.some((source) => source.filePath === filePath) ? index + 1 : [],
  );
  const origin = sources.some(({ codePath }) => codePath)
    ? t("payment.readFromCode")
    : numbers.length > 0 &&
      t("payment.readFrom", { count: numbers.length, pages: numbers.join(", ") });
  // After postponing, the due date is no longer the one that the bill sets.
  const toPay =
    task.due && task.postponedCount === 0
      ? t("payment.toPayBy", { day: formats.date(task.due.date, "medium") })
      : t("payment.toPay");

  return (
    <>
      {isOpen && warning && (
        <Banner
          icon={TriangleAlert}
          message={warning}
          action={{ label: t("payment.check"), onPress: edit }}
        />
      )}
      <RowCard>
        {payment.amount && (
          <PaymentValue
            name={t("payment.field.amount")}
            caption={isOpen ? toPay : undefined}
            shown={money.shown(payment.amount, payment.currency)}
            pasted={pastedValue("amount", payment.amount, translator)}
            isLarge
          />
        )}
        {transferFields(accountKindOf(payment, region.tag)).map((field) => {
          const value = payment[field];
          return value ? (
            <PaymentValue
              key={field}
              name={t(`payment.field.${field}`)}
              shown={shownValue(field, value, translator)}
              pasted={pastedValue(field, value, translator)}
            />
          ) : null;
        })}
        {offersInstalments && (
          <InstalmentsRow dates={dates} rule={task.repeatRule} onChange={editTask} />
        )}
        {code && (
          <Row
            icon={QrCode}
            label={t("payment.showCode")}
            onPress={() => openSheet(<EpcCodeSheet code={code} payment={payment} />)}
          >
            <Icon as={ChevronRight} tone="muted" />
          </Row>
        )}
        {task.status !== "deleted" && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-line border-t">
            <Text size="detail" tone="muted" className="max-w-full py-2">
              {origin}
            </Text>
            <TextButton label={t(origin ? "payment.checkOrEdit" : "payment.edit")} onPress={edit} />
          </View>
        )}
      </RowCard>
    </>
  );
}
