import { useRef } from "react";

import { dequal } from "dequal";

/** Keeps the same object for as long as its contents are equal. */
export function useStable<Value>(value: Value): Value {
  const kept = useRef(value);
  if (!dequal(kept.current, value)) kept.current = value;
  return kept.current;
}
