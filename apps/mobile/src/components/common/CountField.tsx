import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { FieldError } from "./FieldError";
import { Input } from "./Input";
import { Stepper } from "./Stepper";
import { Text } from "./Text";

type Props = { label: string; text: string; error?: string; onChange(text: string): void };

/** NaN for anything but digits, so "1.000" and "1e2" get the field's error rather than a guess. */
export const readCount = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

/** A whole number, typed or stepped. */
export function CountField({ label, text, error, onChange }: Props) {
  const { t } = useTranslator();
  const count = readCount(text) || 0;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text>{label}</Text>
        <Stepper
          down={{
            label: t("reminder.less"),
            disabled: count <= 1,
            onPress: () => onChange(String(count - 1)),
          }}
          up={{ label: t("reminder.more"), onPress: () => onChange(String(count + 1)) }}
        >
          <Input
            label={label}
            value={text}
            onChangeText={onChange}
            inputMode="numeric"
            maxLength={6}
            selectTextOnFocus
            weight="semibold"
            className={`w-20 rounded-md border text-center ${error ? "border-danger" : "border-line"}`}
          />
        </Stepper>
      </View>
      <FieldError message={error} />
    </View>
  );
}
