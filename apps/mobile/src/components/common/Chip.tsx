import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { type PressableProps, View, type ViewProps } from "react-native";

import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

type Props = Omit<PressableProps, "children"> & {
  label?: string;
  /** A second line, which says what the label is. */
  caption?: string;
  icon?: LucideIcon;
  /** With this prop the chip is one choice of several. Without it, the chip is a button. */
  isChosen?: boolean;
  /** The chip shows a value that is set, and a tap removes that value. */
  isRemovable?: boolean;
};

export function Chip({ label, caption, icon, isChosen, isRemovable, ...props }: Props) {
  const isLit = isChosen || isRemovable;
  const tone = isLit ? "accent" : "ink";
  const glyph = icon ?? (isChosen ? Check : undefined);
  return (
    <Tap
      role={isChosen === undefined ? "button" : "radio"}
      aria-checked={isChosen}
      className="max-w-full justify-center py-1"
      {...props}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 border px-3 ${caption ? "rounded-lg py-1" : "rounded-full"} ${isLit ? "border-amber bg-wash" : "border-line bg-card"}`}
      >
        {glyph && <Icon as={glyph} tone={tone} size={16} />}
        {label ? (
          <View className="shrink">
            <Text size="detail" weight="medium" tone={tone} numberOfLines={1}>
              {label}
            </Text>
            {caption ? (
              <Text size="caption" tone={isLit ? "accent" : "muted"} numberOfLines={1}>
                {caption}
              </Text>
            ) : null}
          </View>
        ) : null}
        {isRemovable && <Icon as={X} tone={tone} size={14} />}
      </View>
    </Tap>
  );
}

export const Chips = ({ className = "", ...props }: ViewProps) => (
  <View className={`flex-row flex-wrap gap-x-2 ${className}`} {...props} />
);
