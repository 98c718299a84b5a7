import { type ReactNode, useDeferredValue } from "react";

type Props = { isInSight?: boolean; children: ReactNode };

/** For the lower part of a long screen: it is drawn just after the screen shows. */
export function Deferred({ isInSight = false, children }: Props) {
  return useDeferredValue(true, isInSight) ? children : null;
}
