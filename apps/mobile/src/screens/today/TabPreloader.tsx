import { startTransition, useCallback, useState } from "react";

import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";

import { useCore } from "../../hooks/useCore";
import { useWhileVisible } from "../../hooks/useWhileVisible";
import type { TabRoutes } from "../../navigation/routes";

// The slowest tab comes first.
const TABS = ["Calendar", "Lists", "Review"] as const;
const APART_MS = 100;

/**
 * Draws the other tabs out of sight, so that opening one is as quick as returning to it. They come
 * one at a time, and only while Today shows, so that a tap never waits for more than one.
 */
export function TabPreloader() {
  const { store, ports } = useCore();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const [index, setIndex] = useState(-1);

  useWhileVisible(
    useCallback(() => {
      if (index === TABS.length) return;
      if (TABS[index]) navigation.preload(TABS[index]);
      return ports.clock.after(APART_MS, async () => {
        await store.settled();
        // A preloaded tab is drawn in a transition too, so this one waits for that.
        startTransition(() => setIndex(index + 1));
      });
    }, [store, ports, navigation, index]),
  );
  return null;
}
