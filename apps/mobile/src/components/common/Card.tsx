import { View, type ViewProps } from "react-native";

export const Card = ({ className = "", ...props }: ViewProps) => (
  <View className={`rounded-lg bg-card shadow-soft ${className}`} {...props} />
);
