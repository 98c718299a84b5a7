import { View } from "react-native";

import { Tap } from "../common/Tap";
import { Text } from "../common/Text";

type Props<Value extends string> = {
  labels: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

export const Segments = <Value extends string>({ labels, value, onChange }: Props<Value>) => (
  <View role="tablist" className="mx-4 mb-3 flex-row rounded-md bg-line">
    {(Object.keys(labels) as Value[]).map((each) => (
      <Tap
        key={each}
        role="tab"
        aria-selected={each === value}
        onPress={() => onChange(each)}
        className="flex-1 p-1"
      >
        <View
          collapsable={false}
          className={`grow items-center justify-center rounded-sm ${each === value ? "bg-card" : ""}`}
        >
          <Text weight="medium" tone={each === value ? "ink" : "muted"}>
            {labels[each]}
          </Text>
        </View>
      </Tap>
    ))}
  </View>
);
