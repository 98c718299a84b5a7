import { use, useMemo } from "react";

import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import { useTranslator } from "../../hooks/useTranslator";
import { useColors } from "../../theme/Theme";
import { RowGlyph } from "../common/RowGlyph";
import { Tap } from "../common/Tap";
import { SortingContext } from "./sortingContext";

// A shorter drag than starts a scroll, so that the handle gets the gesture and not the list.
const START_DISTANCE = 4;

/** Drag it to move its row; a tap offers the same moves as buttons. */
export function DragHandle({ id, name }: { id: string; name: string }) {
  const { t } = useTranslator();
  const { faint } = useColors();
  const sorting = use(SortingContext);
  if (!sorting) throw new Error("DragHandle needs a SortableList above it");
  const { touchedAt, travel, lift, drop, offerMoves } = sorting;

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
      <Tap
        aria-label={t("lists.move", { name })}
        onPress={() => offerMoves(id, name)}
        className="items-center justify-center rounded-full"
      >
        <RowGlyph name="grip" color={faint} size={22} />
      </Tap>
    </GestureDetector>
  );
}
