import { Text as NativeText, type TextProps } from "react-native";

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

export type Tone = keyof typeof TONES;
export type Typeface = { size?: keyof typeof SIZES; weight?: keyof typeof WEIGHTS; tone?: Tone };

export const typefaceClasses = ({ size = "body", weight = "regular", tone = "ink" }: Typeface) =>
  `${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone]}`;

export function Text({
  size,
  weight,
  tone,
  className = "",
  children,
  ...props
}: TextProps & Typeface) {
  const isAlert = props.role === "alert";
  return (
    <NativeText className={`${typefaceClasses({ size, weight, tone })} ${className}`} {...props}>
      {isAlert || props["aria-live"] ? (
        <Announcement isAlert={isAlert}>{children}</Announcement>
      ) : (
        children
      )}
    </NativeText>
  );
}
