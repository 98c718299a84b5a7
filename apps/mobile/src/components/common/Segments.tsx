import { View } from "react-native";

import { Tap } from "./Tap";
import { Text } from "./Text";

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  /** They switch between pages, and don't set a value. */
  areTabs?: boolean;
  className?: string;
  describe(option: Value): string;
  onChange(option: NoInfer<Value>): void;
};

/** One of a few, side by side. */
export const Segments = <Value extends string>({
  areTabs,
  className = "",
  ...props
}: Props<Value>) => (
  <View
    role={areTabs ? "tablist" : "radiogroup"}
    aria-label={props.label}
    className={`flex-row flex-wrap rounded-md bg-line ${className}`}
  >
    {props.options.map((option) => {
      const isChosen = option === props.value;
      return (
        <Tap
          key={option}
          role={areTabs ? "tab" : "radio"}
          {...(areTabs ? { "aria-selected": isChosen } : { "aria-checked": isChosen })}
          onPress={() => props.onChange(option)}
          className={`max-w-full grow p-1 ${areTabs ? "min-w-[50%]" : ""}`}
        >
          <View
            collapsable={false}
            className={`grow justify-center rounded-sm px-1 ${isChosen ? "bg-thumb" : ""}`}
          >
            <Text
              size="detail"
              weight="semibold"
              tone={isChosen ? "ink" : "muted"}
              className="text-center"
            >
              {props.describe(option)}
            </Text>
          </View>
        </Tap>
      );
    })}
  </View>
);
