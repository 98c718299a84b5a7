import type { ReactNode } from "react";

import { Platform, ScrollView } from "react-native";

/** Scrolling content of a bounded length. What can grow goes in a `LongList`. */
export const ScreenBody = ({ children }: { children: ReactNode }) => (
  <ScrollView
    // So that a keyboard can scroll a page that has only text.
    tabIndex={Platform.OS === "web" ? 0 : undefined}
    className="flex-1"
    contentContainerClassName="gap-3 px-4 pb-6"
    keyboardShouldPersistTaps="handled"
  >
    {children}
  </ScrollView>
);
