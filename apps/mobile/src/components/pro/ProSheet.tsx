import type { ProFeature } from "@packages/core/queries/pro/proGate";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { useTranslator } from "../../hooks/useTranslator";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { Logo } from "../common/Logo";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { useSheetRoom } from "../common/useSheetRoom";
import { PRO_FEATURES } from "./proFeatures";
import { usePurchase } from "./usePurchase";

// The promise under the title, and the two buttons.
const RESERVED = 200;

type Props = { feature?: ProFeature; onUnlocked?(): unknown };

export function ProSheet({ feature, onUnlocked }: Props) {
  const { t } = useTranslator();
  const { price, waitingFor, notice, ask } = usePurchase(onUnlocked);
  const withoutPrice = t(waitingFor === "price" ? "pro.asking" : "common.retry");
  const maxHeight = useSheetRoom(RESERVED);
  const askedForFirst = [...PRO_FEATURES].sort(
    (a, b) => Number(b.name === feature) - Number(a.name === feature),
  );

  return (
    <Sheet title={t("pro.name")} subtitle={t("pro.promise")} leading={<Logo size={52} />}>
      <ScrollView role="list" tabIndex={0} style={{ maxHeight }}>
        {askedForFirst.map(({ name, icon }) => (
          <View
            key={name}
            role="listitem"
            aria-current={name === feature}
            className={`flex-row items-center gap-3 rounded-md px-2.5 py-2.5 ${name === feature ? "bg-wash" : ""}`}
          >
            <Icon as={icon} tone="accent" />
            <Text weight={name === feature ? "semibold" : "regular"} className="flex-1">
              {t(`pro.features.${name}`)}
            </Text>
          </View>
        ))}
      </ScrollView>
      {notice && (
        <Text
          role="alert"
          size="detail"
          tone={notice === "pending" || notice === "lateAnswer" ? "muted" : "danger"}
          className="text-center"
        >
          {t(`pro.notices.${notice}`)}
        </Text>
      )}
      <Button
        variant="amber"
        label={price ? t("pro.buy", { price }) : withoutPrice}
        isBusy={waitingFor === "price" || waitingFor === "buy"}
        disabled={waitingFor !== null}
        onPress={() => ask(price ? "buy" : "price")}
      />
      <Button
        variant="quiet"
        label={t("pro.restore")}
        isBusy={waitingFor === "restore"}
        disabled={waitingFor !== null}
        onPress={() => ask("restore")}
        className="-my-2"
      />
    </Sheet>
  );
}
