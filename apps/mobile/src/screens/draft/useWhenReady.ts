import { useEffect, useEffectEvent, useState } from "react";

/** For a tap that may come before the pages are ready. `act` sees the draft as it is by then. */
export function useWhenReady<Wish>(isReady: boolean, act: (wish: Wish) => void) {
  const [wish, setWish] = useState<Wish>();
  const fulfil = useEffectEvent(act);

  useEffect(() => {
    if (wish === undefined || !isReady) return;
    setWish(undefined);
    fulfil(wish);
  }, [wish, isReady]);

  return {
    isWaiting: wish !== undefined,
    ask: (next: Wish) => (isReady ? act(next) : setWish(next)),
  };
}
