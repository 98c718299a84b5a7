import { View } from "react-native";

import { useColors } from "../../theme/Theme";
import { RowGlyph } from "../common/RowGlyph";

/** Square and amber, so that nobody takes it for the tick that it stands in for. */
export function SelectBox({ isSelected }: { isSelected: boolean }) {
  const colors = useColors();
  return (
    <View
      className={`h-6.5 w-6.5 items-center justify-center rounded-sm border-2 ${isSelected ? "border-amber bg-amber" : "border-faint"}`}
    >
      {isSelected && <RowGlyph name="tick" color={colors["on-amber"]} size={16} />}
    </View>
  );
}
