import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import type { Size } from "../../hooks/useSize";

const MAX_SCALE = 6;

/** Zooms and pans a view that fills `frame`. `scale`, `x` and `y` act about the frame's centre. */
export function useZoom({ width, height }: Size = { width: 0, height: 0 }) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  /** While a finger drags something on the view, the view itself stays where it is. */
  const isPinned = useSharedValue(false);

  // The scale is handed in, because a button's `set` reaches a phone's UI thread only later.
  const moveTo = (nextScale: number, nextX: number, nextY: number) => {
    "worklet";
    const slack = (nextScale - 1) / 2;
    scale.set(nextScale);
    x.set(clamp(nextX, -slack * width, slack * width));
    y.set(clamp(nextY, -slack * height, slack * height));
  };

  /** The point of the frame at the focus stays where it is. */
  const zoomBy = (factor: number, focusX?: number, focusY?: number) => {
    "worklet";
    const next = clamp(scale.get() * factor, 1, MAX_SCALE);
    const change = next / scale.get();
    const [fromCentreX, fromCentreY] = [
      (focusX ?? width / 2) - width / 2,
      (focusY ?? height / 2) - height / 2,
    ];
    moveTo(
      next,
      fromCentreX + (x.get() - fromCentreX) * change,
      fromCentreY + (y.get() - fromCentreY) * change,
    );
  };

  return {
    scale,
    x,
    y,
    isPinned,
    zoomBy,
    pinch: Gesture.Pinch().onChange((event) =>
      zoomBy(event.scaleChange, event.focalX, event.focalY),
    ),
    pan: Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => {
        if (!isPinned.get()) moveTo(scale.get(), x.get() + event.changeX, y.get() + event.changeY);
      }),
    style: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
  };
}
