import { createContext, use, useDeferredValue } from "react";

import { useStable } from "./useStable";

/** A `LongList` sets it for each row. */
export const IsRowInSight = createContext((): boolean => true);

/**
 * A list keeps spare rows past its edges. They get a new value just after the rows in sight, so
 * that a change to all rows shows sooner.
 */
export function useDeferredOutOfSight<Value>(value: Value): Value {
  const deferred = useDeferredValue(useStable(value));
  const isInSight = use(IsRowInSight)();
  const wasInSight = useDeferredValue(isInSight);
  return isInSight || wasInSight ? value : deferred;
}
