import { View } from "react-native";

import { RowGlyph } from "../../components/common/RowGlyph";
import { listFill } from "../../components/pro/useListColor";
import { useColors } from "../../theme/Theme";

const MAX_DOTS = 4;
const PITCH = 8;
const FAINT_ALPHA = "73";

type Props = { solid?: string[]; faint?: string[] };

/** A dot for each list colour. All but the first are its shadows, which spares a month 120 views. */
export function DayDots({ solid = [], faint = [] }: Props) {
  const colors = useColors();
  const [first, ...others] = [...new Set([...solid, ...faint])]
    .slice(0, MAX_DOTS)
    .map((hex) => listFill(hex, colors) + (solid.includes(hex) ? "" : FAINT_ALPHA));
  const shadows = others.map((color, index) => `${(index + 1) * PITCH}px 0px ${color}`);
  return (
    <View
      className="mt-0.5 mb-1 h-1.5 w-1.5 rounded-full"
      style={{
        backgroundColor: first,
        boxShadow: shadows.join(", ") || undefined,
        marginRight: others.length * PITCH,
      }}
    />
  );
}

/** As high as the dots with their margins. */
export const AllDoneMark = () => <RowGlyph name="tick" color={useColors().done} size={12} />;
