import { useEffect, useState } from "react";

type Ask<Value> = () => Promise<Value>;

/** What the system answers to `ask`, which must be memoised. An answer to an earlier one is dropped. */
export function useAnswer<Value>(ask: Ask<Value>) {
  const [answer, setAnswer] = useState<{ to: Ask<Value>; value?: Value; hasFailed?: boolean }>();
  const current = answer?.to === ask ? answer : undefined;

  useEffect(() => {
    if (current) return;
    let isWanted = true;
    ask().then(
      (value) => isWanted && setAnswer({ to: ask, value }),
      () => isWanted && setAnswer({ to: ask, hasFailed: true }),
    );
    return () => {
      isWanted = false;
    };
  }, [ask, current]);

  return {
    value: current?.value,
    hasFailed: current?.hasFailed,
    retry: () => setAnswer(undefined),
  };
}
