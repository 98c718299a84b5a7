import { useState } from "react";

import type { LayoutChangeEvent } from "react-native";

export type Size = { width: number; height: number };

/** A view's own size, which is not the window's on a tablet or beside another app. */
export function useSize() {
  const [size, setSize] = useState<Size>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return { size, onLayout };
}

/** The largest size of the same shape that fits in the frame. */
export function fitInside(shape: Size, frame: Size): Size {
  const scale = Math.min(frame.width / shape.width, frame.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}
