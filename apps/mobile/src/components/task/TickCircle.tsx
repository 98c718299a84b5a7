import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { Icon } from "../common/Icon";

export const TickCircle = ({ isTicked }: { isTicked: boolean }) => (
  <View
    className={`h-6.5 w-6.5 items-center justify-center rounded-full border-2 ${isTicked ? "border-done bg-done" : "border-faint"}`}
  >
    {isTicked && <Icon as={Check} tone="inverse" size={16} strokeWidth={3} />}
  </View>
);
