import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";

type Props = { index: number; count: number; onTurn(index: number): void };

export function PageTurner({ index, count, onTurn }: Props) {
  const { t } = useTranslator();
  if (count < 2) return null;
  return (
    <View className="flex-row items-center justify-center gap-4 py-1">
      <IconButton
        icon={ChevronLeft}
        isRepeatable
        label={t("page.previous")}
        disabled={index === 0}
        onPress={() => onTurn(index - 1)}
      />
      <Text weight="medium" aria-live="polite" maxFontSizeMultiplier={1.5}>
        {t("page.position", { number: index + 1, total: count })}
      </Text>
      <IconButton
        icon={ChevronRight}
        isRepeatable
        label={t("page.next")}
        disabled={index === count - 1}
        onPress={() => onTurn(index + 1)}
      />
    </View>
  );
}
