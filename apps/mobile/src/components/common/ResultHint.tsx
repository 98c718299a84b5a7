import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** What the choices in an editor lead to. */
export const ResultHint = ({ icon, text }: { icon: LucideIcon; text: string }) => (
  <View className="flex-row items-center gap-3 rounded-md bg-page px-3.5 py-3">
    <Icon as={icon} tone="muted" />
    <Text size="detail" aria-live="polite" className="flex-1">
      {text}
    </Text>
  </View>
);
