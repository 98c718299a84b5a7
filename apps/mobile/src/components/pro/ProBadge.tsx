import { hasPro } from "@packages/core/queries/pro/proGate";
import { View } from "react-native";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { Text } from "../common/Text";

/** Labels a Pro feature, until Pro is bought. */
export function ProBadge() {
  const { t } = useTranslator();
  if (useLiveQuery(hasPro) !== false) return null;
  return (
    <View className="rounded-xs bg-wash px-1.5 py-0.5">
      <Text size="caption" weight="bold" tone="accent">
        {t("common.pro")}
      </Text>
    </View>
  );
}
