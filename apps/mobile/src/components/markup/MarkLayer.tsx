import { memo } from "react";

import { pathOf } from "@packages/domain/markup/markShapes";
import { MARK_COLORS, type Mark } from "@packages/domain/markup/markupSchema";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Size } from "../../hooks/useSize";

const MarkPath = memo(({ mark, tint }: { mark: Mark; tint?: string }) => (
  <Path
    d={pathOf(mark)}
    fill="none"
    stroke={tint ?? MARK_COLORS[mark.color]}
    strokeWidth={mark.width}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
));

// A mark has no id, and with its place as the key, erasing one would redraw all that follow it.
const keys = new WeakMap<Mark, number>();
let lastKey = 0;

function keyOf(mark: Mark): number | undefined {
  if (!keys.has(mark)) keys.set(mark, ++lastKey);
  return keys.get(mark);
}

type Props = { photo: Size; size: Size; marks?: Mark[]; touched?: Mark; tint?: string };

/** Marks over a photo that is shown at `size`. `touched` is the one that changes under the finger. */
export const MarkLayer = ({ photo, size, marks = [], touched, tint }: Props) => (
  <Svg {...size} viewBox={`0 0 ${photo.width} ${photo.height}`} style={StyleSheet.absoluteFill}>
    {marks.map((mark) => (
      <MarkPath key={keyOf(mark)} mark={mark} />
    ))}
    {touched && <MarkPath mark={touched} tint={tint} />}
  </Svg>
);
