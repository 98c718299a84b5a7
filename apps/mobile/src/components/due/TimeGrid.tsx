import { type WallTime, addMinutes } from "@packages/domain/time/wallTime";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Stepper } from "../common/Stepper";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";

const twoDigits = (count: number, step: number) =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, "0"));
const HOURS = twoDigits(24, 1);
const MINUTES = twoDigits(12, 5);

type CellsProps = {
  label: string;
  values: string[];
  chosen: string;
  describe(value: string): string;
  onChoose(value: string): void;
};

const Cells = ({ label, values, chosen, describe, onChoose }: CellsProps) => (
  <View className="gap-1">
    <Text size="detail" tone="muted">
      {label}
    </Text>
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
      {values.map((value) => (
        <Tap
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          className={`w-[16.6%] items-center justify-center rounded-md ${value === chosen ? "bg-ink" : ""}`}
        >
          <Text
            size="detail"
            weight="medium"
            tone={value === chosen ? "inverse" : "ink"}
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {describe(value)}
          </Text>
        </Tap>
      ))}
    </View>
  </View>
);

/** Any time of day in two taps, with steps of a minute for the times in between. */
export function TimeGrid({ value, onChange }: { value: WallTime; onChange(time: WallTime): void }) {
  const { t, formats } = useTranslator();
  const [hour, minute] = [value.slice(0, 2), value.slice(3)];
  const nudge = (minutes: number) =>
    onChange(addMinutes({ date: "2000-01-01", time: value }, minutes).time);
  return (
    <View className="gap-2">
      <Stepper
        down={{ label: t("due.earlier"), onPress: () => nudge(-1) }}
        up={{ label: t("due.later"), onPress: () => nudge(1) }}
      >
        <Text
          size="title"
          weight="semibold"
          aria-live="polite"
          className="min-w-32 shrink text-center"
        >
          {formats.time(value)}
        </Text>
      </Stepper>
      <Cells
        label={t("due.hour")}
        values={HOURS}
        chosen={hour}
        describe={(each) => formats.time(`${each}:00`).replace(/\D+00/, "")}
        onChoose={(each) => onChange(`${each}:${minute}`)}
      />
      <Cells
        label={t("due.minute")}
        values={MINUTES}
        chosen={minute}
        describe={(each) => `:${each}`}
        onChoose={(each) => onChange(`${hour}:${each}`)}
      />
    </View>
  );
}
