import { memo } from "react";

import type { LucideIcon } from "lucide-react-native";

import { type ColorToken, useColors } from "../../theme/Theme";

// A browser would squeeze it beside a long text.
const RIGID = { flexShrink: 0 };

type Props = { as: LucideIcon; tone?: ColorToken; size?: number; strokeWidth?: number };

export const Icon = memo(function Icon({
  as: Glyph,
  tone = "ink",
  size = 20,
  strokeWidth = 2,
}: Props) {
  return (
    <Glyph
      aria-hidden
      color={useColors()[tone]}
      size={size}
      strokeWidth={strokeWidth}
      style={RIGID}
    />
  );
});
