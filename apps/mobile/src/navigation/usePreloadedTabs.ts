import { useEffect } from "react";

import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";

import { useCore } from "../hooks/useCore";
import type { TabRoutes } from "./routes";

// Well after Today has been drawn, and apart, so that a tap never waits for more than one.
const AFTER_MS = { Calendar: 800, Review: 1000, Lists: 1200 } satisfies Partial<
  Record<keyof TabRoutes, number>
>;

/** Draws the other tabs out of sight, so that opening one is as quick as returning to it. */
export function usePreloadedTabs(navigation: BottomTabBarProps["navigation"]): void {
  const { clock } = useCore().ports;
  useEffect(() => {
    const timers = Object.entries(AFTER_MS).map(([name, delay]) =>
      clock.after(delay, () => navigation.preload(name)),
    );
    return () => {
      for (const cancel of timers) cancel();
    };
  }, [clock, navigation]);
}
