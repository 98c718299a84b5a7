import type { ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { type PressableProps, View } from "react-native";

import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Tap } from "./Tap";
import { Text } from "./Text";

const VARIANTS = {
  primary: { box: "bg-ink", tone: "inverse" },
  /** For the camera, and a screen's one big action. */
  amber: { box: "bg-amber", tone: "on-amber" },
  secondary: { box: "border border-line bg-card", tone: "ink" },
  destructive: { box: "border border-line bg-card", tone: "danger" },
  quiet: { box: "", tone: "accent" },
} as const;

export type ButtonProps = Omit<PressableProps, "children"> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  /** Shown after the label. */
  children?: ReactNode;
};

export function Button({
  label,
  variant = "primary",
  icon,
  isBusy,
  children,
  className = "",
  ...props
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant];
  // A button that grew by its spinner could wrap its row, and move from under the thumb.
  const coversLabel = isBusy && !icon;
  return (
    <Tap
      aria-label={label}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-md px-5 py-3.5 max-w-full ${box} ${className}`}
      {...props}
    >
      {icon && (isBusy ? <Spinner tone={tone} /> : <Icon as={icon} tone={tone} />)}
      <Text
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={1.7}
        className={`shrink text-center ${coversLabel ? "opacity-0" : ""}`}
      >
        {label}
      </Text>
      {children}
      {coversLabel && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner tone={tone} />
        </View>
      )}
    </Tap>
  );
}
