import { View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";

import { useSize } from "../../hooks/useSize";

const START_DISTANCE = 4;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = ViewProps & {
  value: number;
  max: number;
  /** How far a screen reader's swipe moves it. */
  step: number;
  /** The room at each end for half a thumb. */
  inset?: number;
  /** While the finger moves. `onChange` follows when it lifts. */
  onSlide(value: number): void;
  onChange(value: number): void;
};

/** Takes drags, taps and a screen reader's steps, from 0 to `max`. Its children draw it. */
export function Slider({
  value,
  max,
  step,
  inset = 0,
  onSlide,
  onChange,
  className = "",
  ...props
}: Props) {
  const { size, onLayout } = useSize();
  const valueAt = (x: number) =>
    clamp(size ? ((x - inset) / (size.width - 2 * inset)) * max : 0, 0, max);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .onUpdate(({ x }) => onSlide(valueAt(x)))
    .onEnd(({ x }) => onChange(valueAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onChange(valueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // With `role="slider"`, VoiceOver can't move it and TalkBack doesn't say its new value.
        accessibilityRole="adjustable"
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={Math.floor(value)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onChange(clamp(value + (actionName === "increment" ? step : -step), 0, max))
        }
        onLayout={onLayout}
        className={`h-11 justify-center ${className}`}
        {...props}
      />
    </GestureDetector>
  );
}
