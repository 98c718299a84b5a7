import { View } from "react-native";

export const ProgressBar = ({ label, percent }: { label: string; percent: number }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={percent}
    className="h-1.5 overflow-hidden rounded-full bg-line"
  >
    <View className="h-full rounded-full bg-amber" style={{ width: `${percent}%` }} />
  </View>
);
