import { memo } from "react";

import { View } from "react-native";

import { useColors } from "../../theme/Theme";
import { RowGlyph } from "../common/RowGlyph";

const LOOKS = {
  done: { shape: "rounded-full", fill: "border-done bg-done", tick: "inverse" },
  // Square and amber, so that nobody takes it for the tick that it stands in for.
  selected: { shape: "rounded-sm", fill: "border-amber bg-amber", tick: "on-amber" },
} as const;

type Props = { isTicked: boolean; means?: keyof typeof LOOKS };

export const TickBox = memo(function TickBox({ isTicked, means = "done" }: Props) {
  const colors = useColors();
  const { shape, fill, tick } = LOOKS[means];
  return (
    <View
      className={`h-6.5 w-6.5 items-center justify-center border-2 ${shape} ${isTicked ? fill : "border-faint"}`}
    >
      {isTicked && <RowGlyph name="tick" color={colors[tick]} size={16} />}
    </View>
  );
});
