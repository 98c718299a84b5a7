import { memo } from "react";

import Svg, { Path } from "react-native-svg";

const GLYPHS = {
  grip: { d: "M9 5h.01M9 12h.01M9 19h.01M15 5h.01M15 12h.01M15 19h.01", strokeWidth: 4 },
  list: { d: "M3 5h.01M3 12h.01M3 19h.01M8 5h13M8 12h13M8 19h13", strokeWidth: 2 },
  tick: { d: "M4 12l5 5M9 17L20 6", strokeWidth: 3 },
  notes: { d: "M4 6h16M4 12h16M4 18h10", strokeWidth: 2 },
  banknote: {
    d: "M4 6h16q2 0 2 2v8q0 2-2 2H4q-2 0-2-2V8q0-2 2-2M12 10a2 2 0 1 0 .01 0",
    strokeWidth: 2,
  },
  scan: {
    d: "M3 7V5q0-2 2-2h2M17 3h2q2 0 2 2v2M21 17v2q0 2-2 2h-2M7 21H5q-2 0-2-2v-2M7 8h8M7 12h10M7 16h6",
    strokeWidth: 2,
  },
  sound: { d: "M2 10v3M6 6v11M10 3v18M14 8v7M18 5v13M22 10v3", strokeWidth: 2 },
};

type Props = { name: keyof typeof GLYPHS; color: string; size: number };

/** Icons that every row repeats, as one shape each. In the icon set each is up to seven. */
export const RowGlyph = memo(function RowGlyph({ name, color, size }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path {...GLYPHS[name]} stroke={color} strokeLinecap="round" fill="none" />
    </Svg>
  );
});
