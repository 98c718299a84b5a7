import Svg, { Path } from "react-native-svg";

const GLYPHS = {
  grip: { d: "M9 5h.01M9 12h.01M9 19h.01M15 5h.01M15 12h.01M15 19h.01", strokeWidth: 4 },
  list: { d: "M3 5h.01M3 12h.01M3 19h.01M8 5h13M8 12h13M8 19h13", strokeWidth: 2 },
};

type Props = { name: keyof typeof GLYPHS; color: string; size: number };

/** Icons that every row repeats, as one shape each. In the icon set each is six. */
export const RowGlyph = ({ name, color, size }: Props) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
    <Path {...GLYPHS[name]} stroke={color} strokeLinecap="round" />
  </Svg>
);
