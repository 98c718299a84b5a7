import { useEffect, useEffectEvent } from "react";

import { navigationRef } from "../navigation/routes";

/** Runs once the screen has been closed, but not when a crash or the system takes down all screens. */
export function useOnLeave(onLeave: () => void): void {
  const leave = useEffectEvent(onLeave);
  useEffect(
    () => () => {
      if (navigationRef.isReady()) leave();
    },
    [],
  );
}
