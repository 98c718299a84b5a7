import { vars } from "nativewind";
import { Text as NativeText, PixelRatio, Platform, type TextProps } from "react-native";

import { Announcement } from "./Announcement";

// Tailwind finds classes by reading the source, so each is written out.
const SIZES = {
  figure: "text-figure",
  title: "text-title",
  heading: "text-heading",
  body: "text-body",
  detail: "text-detail",
  caption: "text-caption",
};
const WEIGHTS = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};
const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  faint: "text-faint",
  inverse: "text-inverse",
  accent: "text-accent",
  "accent-inverse": "text-accent-inverse",
  "on-amber": "text-on-amber",
  "on-night": "text-on-night",
  done: "text-done",
  danger: "text-danger",
};

// Large type grows less, as in the systems' own styles, so that a word still fits on a line.
const MAX_SCALES: Partial<Record<keyof typeof SIZES, number>> = {
  figure: 1.2,
  title: 1.3,
  heading: 1.5,
};

// Above this text size a long word can be wider than its line. Hyphenation slows layout, so it waits for that.
const HYPHENATED_SCALE = 1.15;

export type Tone = keyof typeof TONES;
export type Typeface = { size?: keyof typeof SIZES; weight?: keyof typeof WEIGHTS; tone?: Tone };

export const typefaceClasses = ({ size = "body", weight = "regular", tone = "ink" }: Typeface) =>
  `${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone]}`;

/** The props that limit how far a text grows with the phone's text size. */
export function scaleLimit(size: Typeface["size"] = "body", maxScale = MAX_SCALES[size]) {
  return Platform.OS === "web" && maxScale
    ? { style: vars({ "--max-scale": String(maxScale) }) }
    : { maxFontSizeMultiplier: maxScale };
}

export function Text({
  size,
  weight,
  tone,
  maxFontSizeMultiplier,
  style,
  className = "",
  children,
  ...props
}: TextProps & Typeface) {
  const limit = scaleLimit(size, maxFontSizeMultiplier ?? undefined);
  const isAlert = props.role === "alert";
  return (
    <NativeText
      className={`${typefaceClasses({ size, weight, tone })} min-w-0 ${className}`}
      android_hyphenationFrequency={
        PixelRatio.getFontScale() > HYPHENATED_SCALE ? "normal" : undefined
      }
      {...limit}
      style={limit.style ? [limit.style, style] : style}
      {...props}
    >
      {isAlert || props["aria-live"] ? (
        <Announcement isAlert={isAlert}>{children}</Announcement>
      ) : (
        children
      )}
    </NativeText>
  );
}
