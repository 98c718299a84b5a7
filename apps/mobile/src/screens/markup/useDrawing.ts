import { useRef, useState } from "react";

import {
  type PhotoView,
  extendMark,
  isSlip,
  keptInside,
  markAt,
  penWidth,
  photoPointAt,
  startMark,
} from "@packages/domain/markup/drawing";
import type { Mark, MarkColor } from "@packages/domain/markup/markupSchema";
import { Gesture, type GestureTouchEvent } from "react-native-gesture-handler";
import { createStore } from "zustand";

export type Pen = { tool: Mark["kind"] | "erase" | "move"; color: MarkColor };

export type Drawing = {
  pen: Pen;
  marks: Mark[];
  onAdd(mark: Mark): void;
  onRemove(mark: Mark): void;
};

// Half a fingertip, in points.
const ERASER_REACH = 22;

/**
 * One finger draws or erases, and nothing counts until it lifts: a second finger means that this
 * was the start of a pinch. The mark under the finger is in a store, so that a move redraws only it.
 */
export function useDrawing(
  { pen: { tool, color }, marks, onAdd, onRemove }: Drawing,
  readView: () => PhotoView,
) {
  const [touched] = useState(() => createStore<{ mark?: Mark }>(() => ({})));
  const isPinching = useRef(false);

  function follow({ numberOfTouches, changedTouches: [touch] }: GestureTouchEvent) {
    isPinching.current ||= numberOfTouches > 1;
    if (isPinching.current || tool === "move") return touched.setState({ mark: undefined });
    if (!touch) return;

    const view = readView();
    const point = photoPointAt([touch.x, touch.y], view);
    const inside = keptInside(point, view.photo);
    touched.setState(({ mark }) => {
      if (tool === "erase")
        return { mark: mark ?? markAt(marks, point, ERASER_REACH / (view.fit * view.zoom)) };
      return {
        mark: mark
          ? extendMark(mark, inside)
          : startMark({ kind: tool, color, width: penWidth(view) }, inside),
      };
    });
  }

  function lift() {
    const { mark } = touched.getState();
    if (mark && tool === "erase") onRemove(mark);
    else if (mark && !isSlip(mark, readView().photo)) onAdd(mark);
    touched.setState({ mark: undefined });
    isPinching.current = false;
  }

  return {
    touched,
    gesture: Gesture.Pan()
      .runOnJS(true)
      .onTouchesDown(follow)
      .onTouchesMove(follow)
      .onFinalize(lift),
  };
}
