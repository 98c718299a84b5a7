import { type HsvColor, colord } from "colord";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useTranslator } from "../../hooks/useTranslator";
import { Slider } from "../common/Slider";

const PARTS = {
  h: { label: "pro.hue", max: 360 },
  s: { label: "pro.saturation", max: 100 },
  v: { label: "pro.brightness", max: 100 },
} as const;
// The rainbow needs a gradient stop at every 60 degrees of hue.
const STOPS = Array.from({ length: 7 }, (_, index) => index / 6);

type Props = { part: keyof typeof PARTS; color: HsvColor; onChange(color: HsvColor): void };

/** Sets one part of a colour, on a track that shows where it leads. */
export function ColorSlider({ part, color, onChange }: Props) {
  const { t } = useTranslator();
  const { label, max } = PARTS[part];
  const change = (value: number) => onChange({ ...color, [part]: value });
  // A grey has no hue to show, so that track is always in full colour.
  const hexAt = (value: number) =>
    colord({ ...color, ...(part === "h" && { s: 100, v: 100 }), [part]: value }).toHex();

  return (
    <Slider
      aria-label={t(label)}
      value={color[part]}
      max={max}
      step={max / 20}
      inset={18}
      onSlide={change}
      onChange={change}
    >
      <Svg width="100%" height={32}>
        <Defs>
          <LinearGradient id={part}>
            {STOPS.map((offset) => (
              <Stop key={offset} offset={offset} stopColor={hexAt(offset * max)} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={32} rx={16} fill={`url(#${part})`} />
      </Svg>
      <View className="absolute right-9 left-0">
        <View
          className="h-9 w-9 rounded-full border-4 border-on-night shadow-raised"
          style={{ left: `${(color[part] / max) * 100}%`, backgroundColor: hexAt(color[part]) }}
        />
      </View>
    </Slider>
  );
}
