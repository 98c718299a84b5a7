import { memo } from "react";

import { View } from "react-native";

import { useColors } from "../../theme/Theme";
import { RowGlyph } from "../common/RowGlyph";

export const TickCircle = memo(function TickCircle({ isTicked }: { isTicked: boolean }) {
  const { inverse } = useColors();
  return (
    <View
      className={`h-6.5 w-6.5 items-center justify-center rounded-full border-2 ${isTicked ? "border-done bg-done" : "border-faint"}`}
    >
      {isTicked && <RowGlyph name="tick" color={inverse} size={16} />}
    </View>
  );
});
