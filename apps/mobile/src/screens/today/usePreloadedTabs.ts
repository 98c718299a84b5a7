import { useEffect } from "react";

import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";

import { useCore } from "../../hooks/useCore";
import type { TabRoutes } from "../../navigation/routes";

// The slowest tab comes first. They are spaced out, so that a tap never waits for more than one.
const TABS = ["Calendar", "Review", "Lists"] as const;
const APART_MS = 150;

/** Draws the other tabs out of sight, so that opening one is as quick as returning to it. */
export function usePreloadedTabs(hasTodayShown: boolean): void {
  const { clock } = useCore().ports;
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  useEffect(() => {
    if (!hasTodayShown) return;
    const timers = TABS.map((name, index) =>
      clock.after((index + 1) * APART_MS, () => navigation.preload(name)),
    );
    return () => {
      for (const cancel of timers) cancel();
    };
  }, [clock, navigation, hasTodayShown]);
}
