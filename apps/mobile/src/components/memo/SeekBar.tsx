import { useState } from "react";

import { formatSeconds } from "@packages/domain/memo/sound";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";

import { useSize } from "../../hooks/useSize";
import { useWording } from "../../hooks/useWording";
import { Text } from "../common/Text";

const STEP_SEC = 5;
const START_DISTANCE = 4;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = { positionSec: number; lengthSec: number; onSeek(positionSec: number): void };

export function SeekBar({ positionSec, lengthSec, onSeek }: Props) {
  const { t } = useWording();
  const { size, onLayout } = useSize();
  const [draggedSec, setDraggedSec] = useState<number>();
  const inRange = (seconds: number) => clamp(seconds, 0, lengthSec);
  const secondsAt = (x: number) => inRange(size ? (x / size.width) * lengthSec : 0);
  const shownSec = inRange(draggedSec ?? positionSec);
  const share = `${(shownSec / (lengthSec || 1)) * 100}%` as const;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .onUpdate(({ x }) => setDraggedSec(secondsAt(x)))
    .onEnd(({ x }) => onSeek(secondsAt(x)))
    .onFinalize(() => setDraggedSec(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onSeek(secondsAt(x)));

  return (
    <View className="flex-row items-center gap-4">
      <Text
        aria-hidden
        size="detail"
        tone="muted"
        className="min-w-11 text-center"
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {formatSeconds(shownSec)}
      </Text>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={t("memo.position")}
          aria-valuemin={0}
          aria-valuemax={lengthSec}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={t("memo.positionOf", {
            position: formatSeconds(shownSec),
            length: formatSeconds(lengthSec),
          })}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onSeek(inRange(shownSec + (actionName === "increment" ? STEP_SEC : -STEP_SEC)))
          }
          onLayout={onLayout}
          className="mr-2 h-11 flex-1 justify-center"
        >
          <View className="h-1 rounded-full bg-line">
            <View className="h-1 rounded-full bg-amber" style={{ width: share }} />
          </View>
          <View
            className="absolute -ml-1.5 h-3 w-3 rounded-full bg-accent"
            style={{ left: share }}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
