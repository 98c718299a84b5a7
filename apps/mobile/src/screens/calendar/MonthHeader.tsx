import type { WallDate } from "@packages/domain/time/wallTime";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { IconButton } from "../../components/common/IconButton";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";

const WIDTH_FOR_SEPTEMBER = 360;

/** Unlike a `TabHeader`'s buttons, the arrows never wrap: they stay under the thumb from month to month. */
export function MonthHeader({ month, onTurn }: { month: WallDate; onTurn(months: number): void }) {
  const { t, formats } = useTranslator();
  const size = useSafeAreaFrame().width < WIDTH_FOR_SEPTEMBER ? "heading" : "title";
  return (
    <View className="flex-row items-start pt-4 pr-2 pb-2 pl-5">
      <Text
        role="heading"
        aria-live="polite"
        size={size}
        weight="bold"
        className="flex-1 self-center"
      >
        {formats.date(month, "month")}
      </Text>
      <IconButton
        icon={ChevronLeft}
        isRepeatable
        label={t("due.previousMonth")}
        onPress={() => onTurn(-1)}
      />
      <IconButton
        icon={ChevronRight}
        isRepeatable
        label={t("due.nextMonth")}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}
