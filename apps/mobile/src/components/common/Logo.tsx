import Svg, { Path, Rect } from "react-native-svg";

import { LOGO_PATH } from "../../theme/logoPath";
import { useColors } from "../../theme/Theme";

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={11} fill={colors.amber} />
      <Path
        d={LOGO_PATH}
        fill="none"
        stroke={colors["on-amber"]}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
