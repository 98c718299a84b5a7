import { useState } from "react";

import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";

export function LinkField({ url }: { url: string }) {
  const { t } = useTranslator();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <View className="flex-row items-center gap-2 rounded-md bg-page py-0.5 pr-1 pl-3.5">
      <Text selectable size="detail" tone="muted" numberOfLines={1} className="flex-1">
        {url}
      </Text>
      <Text size="detail" weight="medium" tone="done" aria-live="polite">
        {isCopied && t("share.copied")}
      </Text>
      <IconButton
        icon={isCopied ? Check : Copy}
        tone={isCopied ? "done" : "ink"}
        label={t("share.copy")}
        onPress={() => attempt(async () => setIsCopied(await setStringAsync(url)))}
      />
    </View>
  );
}
