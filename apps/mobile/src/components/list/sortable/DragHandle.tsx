import { use, useMemo } from "react";

import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { useWording } from "../../../hooks/useWording";
import { useColors } from "../../../theme/Theme";
import { Tap } from "../../common/Tap";
import { SortingContext } from "./sortingContext";

// Less than a scroll view needs, so that the handle wins.
const START_DISTANCE = 4;

// The icon set's grip is six shapes, and every row would mount them all.
const Grip = () => (
  <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
    <Path
      d="M9 5h.01M9 12h.01M9 19h.01M15 5h.01M15 12h.01M15 19h.01"
      stroke={useColors().faint}
      strokeWidth={4}
      strokeLinecap="round"
    />
  </Svg>
);

/** Drag it to move its row; a tap offers the same moves as buttons. */
export function DragHandle({ id, name }: { id: string; name: string }) {
  const { t } = useWording();
  const sorting = use(SortingContext);
  if (!sorting) throw new Error("DragHandle needs a SortableList above it");
  const { travel, lift, drop, offerMoves } = sorting;
  const touchedAt = useSharedValue(0);

  // Measured against the window, because the row itself scrolls and is recycled during a drag.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-START_DISTANCE, START_DISTANCE])
        .onBegin(({ absoluteY }) => touchedAt.set(absoluteY))
        .onStart(({ absoluteY }) => {
          travel.set(absoluteY - touchedAt.get());
          scheduleOnRN(lift, id);
        })
        .onUpdate(({ absoluteY }) => travel.set(absoluteY - touchedAt.get()))
        .onEnd((_event, wasReleased) => scheduleOnRN(drop, wasReleased)),
    [id, travel, touchedAt, lift, drop],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Tap
          aria-label={t("lists.move", { name })}
          onPress={() => offerMoves(id, name)}
          className="grow items-center justify-center rounded-full"
        >
          <Grip />
        </Tap>
      </View>
    </GestureDetector>
  );
}
