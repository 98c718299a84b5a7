import Copy from "lucide-react-native/icons/copy";
import { View } from "react-native";

import { useCopy } from "../../hooks/useCopy";
import { useTranslator } from "../../hooks/useTranslator";
import { Icon } from "../common/Icon";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";

type Props = { name: string; caption?: string; shown: string; pasted: string; isLarge?: boolean };

export function PaymentValue({ name, caption = name, shown, pasted, isLarge }: Props) {
  const { t } = useTranslator();
  const copy = useCopy();
  return (
    <Tap
      aria-label={t("payment.copy", { name, value: shown })}
      onPress={() => copy(pasted)}
      className="flex-row items-center gap-3 border-line border-t py-2.5"
    >
      <View className="flex-1">
        <Text size="detail" tone="muted">
          {caption}
        </Text>
        <Text size={isLarge ? "title" : "body"} weight={isLarge ? "bold" : "regular"}>
          {shown}
        </Text>
      </View>
      <Icon as={Copy} tone="accent" />
    </Tap>
  );
}
