import type { ReactNode } from "react";

import { Platform, ScrollView } from "react-native";

/** Scrolling content of a bounded length. What can grow goes in a `LongList`. */
export const ScreenBody = ({ children }: { children: ReactNode }) => (
  <ScrollView
    // A browser's arrow keys scroll only what has the focus, and a page of text has nothing else to
    // focus.
    tabIndex={Platform.OS === "web" ? 0 : undefined}
    className="flex-1"
    contentContainerClassName="gap-3 px-4 pb-6"
    keyboardShouldPersistTaps="handled"
  >
    {children}
  </ScrollView>
);
