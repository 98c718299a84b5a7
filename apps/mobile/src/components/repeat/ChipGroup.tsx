import { View, type ViewProps } from "react-native";

import { Chips } from "../common/Chip";
import { Text } from "../common/Text";

export const ChipGroup = ({ label, ...props }: ViewProps & { label: string }) => (
  <View>
    <Text size="detail" weight="semibold" tone="muted">
      {label}
    </Text>
    <Chips role="group" aria-label={label} {...props} />
  </View>
);
