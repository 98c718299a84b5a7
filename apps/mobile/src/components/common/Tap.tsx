import { Pressable, type PressableProps } from "react-native";

import { oncePerDoubleTap } from "./doubleTap";

export type TapProps = PressableProps & { isRepeatable?: boolean };

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({
  className = "",
  role = "button",
  onPress,
  isRepeatable,
  ...props
}: TapProps) {
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? "opacity-50" : ""} ${className}`}
      onPress={onPress && oncePerDoubleTap(onPress, isRepeatable)}
      {...props}
    />
  );
}
