import { memo } from "react";

import { type InkPath, inkPathsOf } from "@packages/domain/markup/markShapes";
import { MARK_COLORS, type Mark } from "@packages/domain/markup/markupSchema";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Size } from "../../hooks/useSize";

const Ink = memo(({ data, color, width, tint }: InkPath & { tint?: string }) => (
  <Path
    d={data}
    fill="none"
    stroke={tint ?? MARK_COLORS[color]}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
));

type Props = { photo: Size; size: Size; marks: Mark[]; tint?: string };

/** Marks over a photo that is shown at `size`. */
export const MarkLayer = ({ photo, size, marks, tint }: Props) => (
  <Svg {...size} viewBox={`0 0 ${photo.width} ${photo.height}`} style={StyleSheet.absoluteFill}>
    {inkPathsOf(marks).map((path, index) => (
      // biome-ignore lint/suspicious/noArrayIndexKey: a path has no state, only its place in the pile
      <Ink key={index} {...path} tint={tint} />
    ))}
  </Svg>
);
