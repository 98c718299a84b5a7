import { useRef, useState } from "react";

import { attempt } from "../state/failures";

/** Like `attempt`, but a second tap while the first is at work does nothing. */
export function useSingleRun() {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    await attempt(work);
    isRunning.current = false;
    setIsBusy(false);
  }
  return { run, isBusy };
}
