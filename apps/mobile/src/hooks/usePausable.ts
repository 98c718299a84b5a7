import { useEffect, useState } from "react";

import { type Pausable, withPauses } from "@packages/domain/time/pausable";
import { useErrorBoundary } from "react-error-boundary";

/**
 * Does long work between taps and frames, and drops it when `input` changes. The last result stays
 * until the next is there. Without an input there is none.
 */
export function usePausable<Input, Result>(
  work: (input: Input) => Pausable<Result>,
  input: Input | null,
) {
  const { showBoundary } = useErrorBoundary();
  const [done, setDone] = useState<{ input: Input; result: Result }>();
  useEffect(() => {
    if (input === null) return setDone(undefined);
    function* workOn(input: Input): Pausable<void> {
      setDone({ input, result: yield* work(input) });
    }
    const running = workOn(input);
    withPauses(running).catch(showBoundary);
    return () => void running.return();
  }, [work, input, showBoundary]);
  return input === null
    ? { result: undefined, isBehind: false }
    : { result: done?.result, isBehind: done?.input !== input };
}
