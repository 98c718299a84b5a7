import { View } from "react-native";

import { useListColor } from "../pro/useListColor";

export const ListDot = ({ colorHex }: { colorHex: string }) => (
  <View className="h-2 w-2 rounded-full" style={{ backgroundColor: useListColor(colorHex).fill }} />
);
