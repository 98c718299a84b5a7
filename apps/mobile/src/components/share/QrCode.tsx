import { memo } from "react";

import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";

import { useColors } from "../../theme/Theme";

type Props = { text: string; label: string; side?: number };

/** Dark on white in both themes, since not every camera reads an inverted code. */
export const QrCode = memo(({ text, label, side = 176 }: Props) => {
  const { data, size } = encode(text, { ecc: "M", border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-md bg-on-night">
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join("")} fill={useColors().night} />
      </Svg>
    </View>
  );
});
