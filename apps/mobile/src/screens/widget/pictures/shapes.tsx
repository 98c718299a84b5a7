import type { ReactNode } from "react";

import { View } from "react-native";
import Svg, { Circle, G, Path, Rect, TSpan, Text } from "react-native-svg";

import { LOGO_PATH } from "../../../theme/logoPath";
import { type ColorToken, useColors } from "../../../theme/Theme";

type Point = [x: number, y: number];

// Each on a 48-unit square.
const GLYPHS = {
  logo: LOGO_PATH,
  camera:
    "M14 17h3.5l3-4h7l3 4H34a3 3 0 0 1 3 3v11a3 3 0 0 1-3 3H14a3 3 0 0 1-3-3V20a3 3 0 0 1 3-3zM19.5 25a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0",
  plus: "M14 24h20M24 14v20",
  voice: "M12 22v4M18 17v14M24 12v24M30 18v12M36 22v4",
};

/** A picture's ground, 300 by 150 units. */
export const Canvas = ({ children }: { children: ReactNode }) => (
  <View aria-hidden className="h-44 rounded-t-lg bg-wash">
    <Svg width="100%" height="100%" viewBox="0 0 300 150">
      {children}
    </Svg>
  </View>
);

export const At = ({ at: [x, y], children }: { at: Point; children: ReactNode }) => (
  <G transform={`translate(${x} ${y})`}>{children}</G>
);

type BoxProps = { at: Point; size: Point; radius?: number; tone?: ColorToken; isFaint?: boolean };

export const Box = ({
  at: [x, y],
  size: [width, height],
  radius = 14,
  tone = "card",
  isFaint,
}: BoxProps) => (
  <Rect
    {...{ x, y, width, height }}
    rx={radius}
    fill={useColors()[tone]}
    opacity={isFaint ? 0.2 : 1}
  />
);

export const Ring = ({ at: [x, y], tone = "muted" }: { at: Point; tone?: ColorToken }) => (
  <Circle cx={x} cy={y} r={6} fill="none" stroke={useColors()[tone]} strokeWidth={1.4} />
);

type WordsProps = {
  at: Point;
  text: string;
  size?: number;
  tone?: ColorToken;
  isCentred?: boolean;
  /** Follows the text, however long that is. */
  aside?: string;
};

export function Words({ at: [x, y], text, size = 11, tone = "ink", isCentred, aside }: WordsProps) {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y}
      fontFamily="Outfit_500Medium"
      fontSize={size}
      fill={colors[tone]}
      textAnchor={isCentred ? "middle" : "start"}
    >
      {text}
      {aside && (
        <TSpan dx={6} fontSize={11} fill={colors.accent}>
          {aside}
        </TSpan>
      )}
    </Text>
  );
}

type GlyphProps = { at: Point; name: keyof typeof GLYPHS; size: number };

export const Glyph = ({
  at: [x, y],
  name,
  size,
  tone = "on-amber",
}: GlyphProps & { tone?: ColorToken }) => (
  <Path
    d={GLYPHS[name]}
    transform={`translate(${x} ${y}) scale(${size / 48})`}
    fill="none"
    stroke={useColors()[tone]}
    strokeWidth={3}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
);

/** A glyph on amber: the app's icon, or a round button. */
export const Badge = ({ at, name, size }: GlyphProps) => (
  <>
    <Box at={at} size={[size, size]} radius={size / (name === "logo" ? 4 : 2)} tone="amber" />
    <Glyph at={at} name={name} size={size} />
  </>
);
