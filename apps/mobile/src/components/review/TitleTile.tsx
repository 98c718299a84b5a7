import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

/** Fills the square of a done task that has no photo. */
export const TitleTile = ({ title }: { title: string }) => (
  <View className="absolute inset-0 gap-0.5 bg-page p-2">
    <Icon as={Check} tone="done" size={14} strokeWidth={3} />
    <Text size="caption" weight="medium" numberOfLines={3} maxFontSizeMultiplier={1.1}>
      {title}
    </Text>
  </View>
);
