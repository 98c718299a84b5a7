import type { GestureResponderEvent } from "react-native";

// From one lift of the finger to the next, and about a fingertip.
const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_POINTS = 24;

type Press = { at: number; x: number; y: number };

let lastPress: Press | undefined;

const follows = (press: Press, before: Press) =>
  Math.abs(press.at - before.at) < DOUBLE_TAP_MS &&
  Math.hypot(press.x - before.x, press.y - before.y) < DOUBLE_TAP_POINTS;

/**
 * Makes a double tap count once, across the whole app: its second half would land on whatever the
 * first put under the finger, such as the next row's tick box. A stepper or an arrow
 * `isRepeatable`, so that each tap on it counts.
 */
export const oncePerDoubleTap =
  (onPress: (event: GestureResponderEvent) => void, isRepeatable = false) =>
  (event: GestureResponderEvent): void => {
    const { timestamp = event.timeStamp, pageX, pageY } = event.nativeEvent;
    const press = { at: timestamp, x: pageX, y: pageY };
    // A browser counts clicks itself, and gives 0 for a key.
    const isSingleClick = "detail" in event.nativeEvent && Number(event.nativeEvent.detail) < 2;
    if (lastPress && follows(press, lastPress) && !isSingleClick) return;
    lastPress = isRepeatable ? undefined : press;
    onPress(event);
  };
