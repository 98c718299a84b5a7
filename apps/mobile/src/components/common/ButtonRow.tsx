import { View, type ViewProps } from "react-native";

/** Cancel left, confirm right; they stack when large text leaves no room. Give each `grow`. */
export const ButtonRow = ({ className = "", ...props }: ViewProps) => (
  <View className={`flex-row flex-wrap gap-3 ${className}`} {...props} />
);
