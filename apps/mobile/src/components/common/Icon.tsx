import { memo } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { type ColorToken, useColors } from "../../theme/Theme";

type Props = { as: LucideIcon; tone?: ColorToken; size?: number; strokeWidth?: number };

export const Icon = memo(function Icon({
  as: Glyph,
  tone = "ink",
  size = 20,
  strokeWidth = 2,
}: Props) {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[tone]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
