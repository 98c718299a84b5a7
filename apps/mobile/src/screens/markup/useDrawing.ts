import { useRef, useState } from "react";

import {
  type PhotoView,
  extendMark,
  isSlip,
  keptInside,
  markAt,
  moveMark,
  penWidth,
  photoPointAt,
  startMark,
} from "@packages/domain/markup/drawing";
import type { Mark, MarkColor, Point } from "@packages/domain/markup/markupSchema";
import { dequal } from "dequal";
import { Gesture, type GestureTouchEvent } from "react-native-gesture-handler";
import { createStore } from "zustand";

export type Pen = { tool: Mark["kind"] | "erase" | "move"; color: MarkColor };

export type Drawing = {
  pen: Pen;
  marks: Mark[];
  onAdd(mark: Mark): void;
  onRemove(mark: Mark): void;
  onReplace(mark: Mark, moved: Mark): void;
  isLocked: boolean;
};

// Half a fingertip, in points.
const FINGER_REACH = 22;

/**
 * One finger draws, erases or moves a mark, and nothing counts until it lifts: a second finger
 * means that this was the start of a pinch. The mark under the finger is in a store, so that a move
 * redraws only it.
 */
export function useDrawing(
  { pen: { tool, color }, marks, onAdd, onRemove, onReplace, isLocked }: Drawing,
  readView: () => PhotoView,
  onHold: (mark?: Mark) => void,
) {
  const [touched] = useState(() => createStore<{ mark?: Mark }>(() => ({})));
  const isPinching = useRef(false);
  /** With Move: where the finger came down, and the mark there. Beside a mark it pans the photo. */
  const grip = useRef<{ at: Point; mark?: Mark }>(null);

  function follow({ numberOfTouches, changedTouches: [touch] }: GestureTouchEvent) {
    isPinching.current ||= numberOfTouches > 1;
    if (isPinching.current || isLocked) return letGo();
    if (!touch) return;

    const view = readView();
    const point = photoPointAt([touch.x, touch.y], view);
    const inside = keptInside(point, view.photo);
    const underFinger = () => markAt(marks, point, FINGER_REACH / (view.fit * view.zoom));
    if (tool === "move" && !grip.current) {
      grip.current = { at: point, mark: underFinger() };
      onHold(grip.current.mark);
    }
    const held = grip.current;
    touched.setState(({ mark }) => {
      if (tool === "move")
        return { mark: held?.mark && moveMark(held.mark, held.at, point, view.photo) };
      if (tool === "erase") return { mark: mark ?? underFinger() };
      return {
        mark: mark
          ? extendMark(mark, inside)
          : startMark({ kind: tool, color, width: penWidth(view) }, inside),
      };
    });
  }

  function letGo() {
    grip.current = null;
    onHold(undefined);
    touched.setState({ mark: undefined });
  }

  function lift() {
    const { mark } = touched.getState();
    const held = grip.current?.mark;
    if (mark && held) {
      if (!dequal(mark, held)) onReplace(held, mark);
    } else if (mark && tool === "erase") onRemove(mark);
    else if (mark && !isSlip(mark, readView().photo)) onAdd(mark);
    letGo();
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
