import { useState } from "react";

import { readColorCode } from "@packages/domain/pro/legibleColor";
import { type HsvColor, colord } from "colord";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet } from "../../state/sheets";
import { type Scheme, Theme } from "../../theme/Theme";
import { Field } from "../common/Field";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { Text } from "../common/Text";
import { ColorSlider } from "./ColorSlider";
import { useListColor } from "./useListColor";

const SCHEMES: Scheme[] = ["light", "dark"];

const Sample = ({ colorHex, label }: { colorHex: string; label: string }) => (
  <View className="flex-1 flex-row items-center gap-2.5 bg-card px-3">
    <View
      className="h-7 w-7 rounded-full"
      style={{ backgroundColor: useListColor(colorHex).fill }}
    />
    <Text size="detail" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
      {label}
    </Text>
  </View>
);

export function ColorSheet({ value, onPick }: { value: string; onPick(colorHex: string): void }) {
  const { t } = useTranslator();
  const [colorHex, setColorHex] = useState(value);
  const [code, setCode] = useState(value);
  // Kept apart from the hex code, which loses the hue whenever the colour passes through grey or
  // black.
  const [hsv, setHsv] = useState<HsvColor>(() => colord(value).toHsv());
  const [error, setError] = useState<string>();

  function change(text: string) {
    setCode(text);
    setError(undefined);
    const typed = readColorCode(text);
    if (!typed) return;
    setColorHex(typed);
    setHsv(colord(typed).toHsv());
  }
  function slide(next: HsvColor) {
    change(colord(next).toHex());
    setHsv(next);
  }
  function pick() {
    if (!readColorCode(code)) return setError(t("pro.colorCodeInvalid"));
    closeSheet();
    onPick(colorHex);
  }

  return (
    <Sheet title={t("pro.anyColor")} subtitle={t("pro.colorHint")}>
      <View className="gap-1">
        <ColorSlider part="h" color={hsv} onChange={slide} />
        <ColorSlider part="s" color={hsv} onChange={slide} />
        <ColorSlider part="v" color={hsv} onChange={slide} />
      </View>
      <View className="flex-row gap-3">
        {SCHEMES.map((scheme) => (
          <View key={scheme} className="h-13 flex-1 overflow-hidden rounded-md border border-line">
            <Theme scheme={scheme}>
              <Sample colorHex={colorHex} label={t(`pro.${scheme}`)} />
            </Theme>
          </View>
        ))}
      </View>
      <Field
        label={t("pro.colorCode")}
        value={code}
        error={error}
        onChangeText={change}
        onSubmitEditing={pick}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SheetButtons label={t("pro.useColor")} onPress={pick} />
    </Sheet>
  );
}
