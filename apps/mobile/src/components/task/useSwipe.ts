import { useMemo, useRef, useState } from "react";

import { Gesture } from "react-native-gesture-handler";
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useLatestCallback } from "../../hooks/useLatestCallback";

export type Side = "left" | "right";

const START_DISTANCE = 12;
const COMMIT_DISTANCE = 88;
// A quick flick counts as if it went on for this long.
const FLICK_SECONDS = 0.05;
// It has to outlast the click that ends a mouse drag, even where motion is reduced.
const WAY_BACK = { duration: 160, reduceMotion: ReduceMotion.Never };

export function useSwipe(isEnabled: boolean, onSwipe: (toward: Side) => void) {
  const offset = useSharedValue(0);
  const [toward, setToward] = useState<Side | null>(null);
  const commit = useLatestCallback(onSwipe);
  // With a mouse, the end of a drag is also a click on the row.
  const hasMoved = useRef(false);

  const gesture = useMemo(() => {
    const turn = (side: Side) => {
      hasMoved.current = true;
      setToward(side);
    };
    const rest = () => {
      hasMoved.current = false;
      setToward(null);
    };
    return Gesture.Pan()
      .enabled(isEnabled)
      .activeOffsetX([-START_DISTANCE, START_DISTANCE])
      .failOffsetY([-START_DISTANCE, START_DISTANCE])
      .onUpdate(({ translationX }) => {
        if (Math.sign(translationX) !== Math.sign(offset.get()))
          scheduleOnRN(turn, translationX > 0 ? "right" : "left");
        offset.set(translationX);
      })
      .onEnd(({ translationX, velocityX }, wasReleased) => {
        const reach = (translationX + velocityX * FLICK_SECONDS) * Math.sign(translationX);
        const isFarEnough = reach > COMMIT_DISTANCE && Math.abs(translationX) > COMMIT_DISTANCE / 2;
        if (wasReleased && isFarEnough) scheduleOnRN(commit, translationX > 0 ? "right" : "left");
        offset.set(withTiming(0, WAY_BACK, (hasEnded) => hasEnded && scheduleOnRN(rest)));
      });
  }, [isEnabled, offset, commit]);

  return {
    gesture,
    toward,
    style: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
    unlessSwiping: (press: () => void) => () => {
      if (!hasMoved.current) press();
    },
  };
}
