import { memo } from "react";

import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";

import { useColors } from "../../theme/Theme";

const SIDE = 176;

/** Dark on white in both themes, since not every camera reads an inverted code. */
export const QrCode = memo(({ text, label }: { text: string; label: string }) => {
  const { data, size } = encode(text, { ecc: "M", border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-md bg-on-night">
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join("")} fill={useColors().night} />
      </Svg>
    </View>
  );
});
