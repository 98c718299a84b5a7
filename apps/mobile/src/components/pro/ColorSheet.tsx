import { useState } from "react";

import { readColorCode } from "@packages/domain/pro/legibleColor";
import { StyleSheet, View } from "react-native";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";

import { useWording } from "../../hooks/useWording";
import { type Scheme, Theme } from "../../theme/Theme";
import { Field } from "../common/Field";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { closeSheet } from "../common/sheets";
import { Text } from "../common/Text";
import { useListColor } from "./useListColor";

const SCHEMES: Scheme[] = ["light", "dark"];

const Sample = ({ colorHex, label }: { colorHex: string; label: string }) => (
  <View className="flex-1 flex-row items-center gap-2.5 bg-card px-3">
    <View
      className="h-7 w-7 rounded-full"
      style={{ backgroundColor: useListColor(colorHex).fill }}
    />
    <Text size="detail" numberOfLines={1} className="shrink">
      {label}
    </Text>
  </View>
);

export function ColorSheet({ value, onPick }: { value: string; onPick(colorHex: string): void }) {
  const { t } = useWording();
  const [colorHex, setColorHex] = useState(value);
  const [code, setCode] = useState(value);
  const [error, setError] = useState<string>();

  function change(text: string) {
    setCode(text);
    setError(undefined);
    setColorHex((before) => readColorCode(text) ?? before);
  }
  function pick() {
    if (!readColorCode(code)) return setError(t("pro.colorCodeInvalid"));
    closeSheet();
    onPick(colorHex);
  }

  return (
    <Sheet title={t("pro.anyColor")} subtitle={t("pro.colorHint")}>
      <ColorPicker
        value={colorHex}
        onCompleteJS={({ hex }) => change(hex)}
        sliderThickness={44}
        thumbSize={32}
        boundedThumb
        style={styles.picker}
      >
        <Panel1
          accessibilityLabel={t("pro.shade")}
          accessibilityHint={t("pro.shadeHint")}
          style={styles.panel}
        />
        <HueSlider accessibilityLabel={t("pro.hue")} style={styles.slider} />
      </ColorPicker>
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

const styles = StyleSheet.create({
  picker: { gap: 12 },
  panel: { height: 168, borderRadius: 12 },
  slider: { borderRadius: 22 },
});
