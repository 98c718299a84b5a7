import { Pressable, type PressableProps } from "react-native";

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ className = "", role = "button", ...props }: PressableProps) {
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? "opacity-50" : ""} ${className}`}
      {...props}
    />
  );
}
