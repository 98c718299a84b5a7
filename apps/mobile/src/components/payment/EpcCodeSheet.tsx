import { useRef } from "react";

import type { Payment } from "@packages/domain/payment/paymentSchema";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import { useCore } from "../../hooks/useCore";
import { useBusyRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { Text } from "../common/Text";
import { pictureOf } from "../photo/pictureOf";
import { QrCode } from "../share/QrCode";

export function EpcCodeSheet({ code, payment }: { code: string; payment: Payment }) {
  const { t, money } = useTranslator();
  const { sharing } = useCore().ports;
  const { run, isBusy } = useBusyRun();
  const picture = useRef<View>(null);
  const sum = payment.amount && money.shown(payment.amount, payment.currency);

  async function share() {
    const uri = await pictureOf(picture, { format: "png" });
    await sharing.shareFile({ uri, name: `${t("payment.code")}.png`, mimeType: "image/png" });
  }

  return (
    <Sheet title={t("payment.code")} subtitle={[sum, payment.payee].filter(Boolean).join(" · ")}>
      <View className="self-center overflow-hidden rounded-md">
        <View ref={picture} collapsable={false} className="bg-on-night">
          <QrCode text={code} label={t("payment.code")} side={260} />
        </View>
      </View>
      <Text size="detail" tone="muted" className="text-center">
        {t("payment.codeHint")}
      </Text>
      <SheetButtons
        icon={Share}
        label={t("payment.shareCode")}
        isBusy={isBusy}
        onPress={() => run(share)}
        cancel={{ label: t("common.close") }}
      />
    </Sheet>
  );
}
