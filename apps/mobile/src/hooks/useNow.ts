import { useCallback, useState } from "react";

import { currentMoment } from "@packages/core/store/store";
import type { Moment } from "@packages/domain/time/timeZone";
import { MINUTE_MS } from "@packages/domain/time/wallTime";

import { useCore } from "./useCore";
import { useWhileVisible } from "./useWhileVisible";

const isSameMinute = (a: Moment, b: Moment) =>
  a.date === b.date && a.time === b.time && a.zone === b.zone;

/** The present, to the minute. Call it once for a screen, and hand it down to rows. */
export function useNow(): Moment {
  const { clock, lifecycle } = useCore().ports;
  const [now, setNow] = useState(() => currentMoment(clock));

  useWhileVisible(
    useCallback(() => {
      let cancelTimer = () => {};
      const tick = () => {
        const next = currentMoment(clock);
        setNow((shown) => (isSameMinute(shown, next) ? shown : next));
        cancelTimer();
        cancelTimer = clock.after(MINUTE_MS - (next.instant % MINUTE_MS), tick);
      };
      tick();
      const subscriptions = [clock.onJump(tick), lifecycle.onForegroundChange(tick)];
      return () => {
        for (const cancel of [cancelTimer, ...subscriptions]) cancel();
      };
    }, [clock, lifecycle]),
  );
  return now;
}
