import { View } from "react-native";

import { Row, type RowProps } from "./Row";

type Props = Omit<RowProps, "onPress"> & { isOn: boolean; onChange(isOn: boolean): void };

export const SwitchRow = ({ isOn, onChange, children, ...props }: Props) => (
  <Row role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...props}>
    {children}
    <View
      className={`-my-1 h-7 w-12 rounded-full p-0.5 ${isOn ? "items-end bg-amber" : "items-start bg-faint"}`}
    >
      <View className="h-6 w-6 rounded-full bg-on-night" />
    </View>
  </Row>
);
