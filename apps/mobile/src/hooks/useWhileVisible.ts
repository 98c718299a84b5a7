import { use, useEffect } from "react";

import type { Unsubscribe } from "@packages/platform/subscription";
import { NavigationContext } from "@react-navigation/native";

/** Like `useFocusEffect`, but it also works in a sheet, which is on no screen. Memoise `start`. */
export function useWhileVisible(start: () => Unsubscribe | undefined): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!navigation) return start();
    let stop = navigation.isFocused() ? start() : undefined;
    const pause = () => {
      stop?.();
      stop = undefined;
    };
    const cleanUps = [
      navigation.addListener("focus", () => {
        stop ??= start();
      }),
      navigation.addListener("blur", pause),
      pause,
    ];
    return () => {
      for (const cleanUp of cleanUps) cleanUp();
    };
  }, [navigation, start]);
}
