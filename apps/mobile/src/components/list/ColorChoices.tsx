import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { CustomColorChoice } from "../pro/CustomColorChoice";
import { useListColor } from "../pro/useListColor";

type Preset = keyof typeof PRESET_COLORS;
type Props = { colorHex: string; onChange(colorHex: string): void };

function Swatch({ preset, colorHex, onChange }: Props & { preset: Preset }) {
  const { t } = useTranslator();
  const { fill, onFill } = useListColor(PRESET_COLORS[preset]);
  const isChosen = PRESET_COLORS[preset] === colorHex;
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={t(`lists.colors.${preset}`)}
      onPress={() => onChange(PRESET_COLORS[preset])}
      className="items-center justify-center"
    >
      <View
        className="h-9 w-9 items-center justify-center rounded-full"
        style={{ backgroundColor: fill }}
      >
        {isChosen && <Check color={onFill} size={20} strokeWidth={3} />}
      </View>
    </Tap>
  );
}

export function ColorChoices(props: Props) {
  const { t } = useTranslator();
  return (
    <View className="gap-1">
      <Text size="detail" tone="muted">
        {t("lists.color")}
      </Text>
      <View
        role="radiogroup"
        aria-label={t("lists.color")}
        className="-mx-1 flex-row flex-wrap items-center gap-x-1"
      >
        {(Object.keys(PRESET_COLORS) as Preset[]).map((preset) => (
          <Swatch key={preset} preset={preset} {...props} />
        ))}
        <CustomColorChoice {...props} />
      </View>
    </View>
  );
}
