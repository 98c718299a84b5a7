import { useRef, useState } from "react";

import { attempt } from "../state/failures";

/** Like `attempt`, but a second tap while the first is at work does nothing. */
export function useSingleRun(onBusy?: (isBusy: boolean) => void) {
  const isRunning = useRef(false);
  return async (work: () => Promise<unknown>): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    onBusy?.(true);
    await attempt(work);
    isRunning.current = false;
    onBusy?.(false);
  };
}

/** The same for a component that shows the wait, at the cost of two more renders. */
export function useBusyRun() {
  const [isBusy, setIsBusy] = useState(false);
  return { run: useSingleRun(setIsBusy), isBusy };
}
