import { View } from "react-native";

import { Tap } from "../common/Tap";
import { Text } from "../common/Text";

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  describe(option: Value): string;
  onChange(option: NoInfer<Value>): void;
};

/** One of a few, side by side, on a sheet. */
export const Segments = <Value extends string>(props: Props<Value>) => (
  <View
    role="radiogroup"
    aria-label={props.label}
    className="flex-row flex-wrap rounded-md bg-page"
  >
    {props.options.map((option) => (
      <Tap
        key={option}
        role="radio"
        aria-checked={option === props.value}
        onPress={() => props.onChange(option)}
        className={`grow items-center justify-center rounded-md border px-1.5 ${option === props.value ? "border-amber bg-wash" : "border-page"}`}
      >
        <Text size="detail" weight="medium" tone={option === props.value ? "accent" : "ink"}>
          {props.describe(option)}
        </Text>
      </Tap>
    ))}
  </View>
);
