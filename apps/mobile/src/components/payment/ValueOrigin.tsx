import type { PaymentField, ValueSource } from "@packages/domain/payment/paymentSchema";
import { shownValue } from "@packages/i18n/describePayment";

import { useTranslator } from "../../hooks/useTranslator";
import { Text } from "../common/Text";
import { PageExcerpt, type SourcePage } from "./PageExcerpt";

type Props = { field: PaymentField; source?: ValueSource; pages: SourcePage[] };

/** Where a value was read: its piece of the page, and what the payment code has to do with it. */
export function ValueOrigin({ field, source, pages }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  if (!source) return null;
  const { filePath, boxes, codePath, printed } = source;
  const index = pages.findIndex((page) => page.filePath === filePath);
  const page = boxes.length > 0 && pages[index];
  const label = t("payment.excerpt", { name: t(`payment.field.${field}`), number: index + 1 });

  return (
    <>
      {page && <PageExcerpt page={page} boxes={boxes} label={label} />}
      {codePath && (printed || !page) && (
        <Text size="detail" tone={printed ? "danger" : "muted"}>
          {printed
            ? t("payment.printed", { value: shownValue(field, printed, translator) })
            : t("payment.readFromCode")}
        </Text>
      )}
    </>
  );
}
