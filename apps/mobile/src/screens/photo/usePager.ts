import { useEffect, useEffectEvent } from "react";

import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useZoom } from "../../components/photo/useZoom";
import type { Size } from "../../hooks/useSize";

const SLIDE = { duration: 160 };
const TURN_DISTANCE = 60;
// A quick flick counts as if it went on for this long.
const FLICK_SECONDS = 0.1;

export type Paging = { index: number; onTurn(index: number): void };

/** A drag moves a photo that is zoomed in, and otherwise turns the page. */
export function usePager({ index, onTurn }: Paging, count: number, frame?: Size) {
  const { scale, zoomBy, pinch, pan, style: zoomStyle } = useZoom(frame);
  const width = frame?.width ?? 1;
  /** In pages. */
  const position = useSharedValue(index);

  const zoomOut = useEffectEvent(() => zoomBy(0));
  useEffect(() => {
    zoomOut();
    position.set(withTiming(index, SLIDE));
  }, [position, index]);

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TURN_DISTANCE / 2)
    .onEnd(({ x, y }) => zoomBy(scale.get() > 1 ? 0 : 2.5, x, y));
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .onUpdate(({ translationX }) => {
      if (scale.get() === 1) position.set(clamp(index - translationX / width, 0, count - 1));
    })
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      const turns = wasReleased && scale.get() === 1 && Math.abs(reach) > TURN_DISTANCE;
      const next = turns ? clamp(index - Math.sign(reach), 0, count - 1) : index;
      position.set(withTiming(next, SLIDE));
      if (next !== index) scheduleOnRN(onTurn, next);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, swipe, doubleTap),
    zoomBy,
    zoomStyle,
    trackStyle: useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] })),
  };
}
