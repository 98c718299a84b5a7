import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { useWording } from "../../hooks/useWording";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { Text } from "../common/Text";

type Props = { label: string; text: string; error?: string; onChange(text: string): void };

/** NaN for anything but digits, so "1.000" and "1e2" get the field's error rather than a guess. */
export const readCount = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

/** A whole number, typed or stepped. */
export function CountField({ label, text, error, onChange }: Props) {
  const { t } = useWording();
  const count = readCount(text) || 0;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text>{label}</Text>
        <View className="flex-row items-center gap-2">
          <IconButton
            icon={Minus}
            isRepeatable
            label={t("reminder.less")}
            disabled={count <= 1}
            onPress={() => onChange(String(count - 1))}
            className="bg-page"
          />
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
          <IconButton
            icon={Plus}
            isRepeatable
            label={t("reminder.more")}
            onPress={() => onChange(String(count + 1))}
            className="bg-page"
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
