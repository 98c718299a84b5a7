import { isPresetColor } from "@packages/domain/list/builtIns";
import Check from "lucide-react-native/icons/check";
import Palette from "lucide-react-native/icons/palette";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Icon } from "../common/Icon";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { ColorSheet } from "./ColorSheet";
import { ProBadge } from "./ProBadge";
import { useListColor } from "./useListColor";
import { usePro } from "./usePro";

type Props = { colorHex: string; onChange(colorHex: string): void };

export function CustomColorChoice({ colorHex, onChange }: Props) {
  const { t } = useTranslator();
  const { withPro } = usePro();
  const { fill, onFill } = useListColor(colorHex);
  const isChosen = !isPresetColor(colorHex);
  const pick = () => openSheet(<ColorSheet value={colorHex} onPick={onChange} />);

  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={t("pro.anyColor")}
      onPress={() => withPro("customise", pick)}
      className="max-w-full flex-row items-center gap-2 px-1"
    >
      <View
        className="h-9 w-9 items-center justify-center rounded-full bg-line"
        style={isChosen ? { backgroundColor: fill } : undefined}
      >
        {isChosen ? <Check color={onFill} size={20} strokeWidth={3} /> : <Icon as={Palette} />}
      </View>
      <Text size="detail" weight="medium" className="shrink">
        {t("pro.anyColor")}
      </Text>
      <ProBadge />
    </Tap>
  );
}
