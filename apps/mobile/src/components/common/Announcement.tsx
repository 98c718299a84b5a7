import { Children, type ReactNode, use, useEffect, useRef } from "react";

import { NavigationContext } from "@react-navigation/native";
import { AccessibilityInfo } from "react-native";

/**
 * Has a screen reader say its text when that changes, and an alert also when it appears. On a phone,
 * `aria-live` and `role="alert"` on a text say nothing by themselves.
 */
export function Announcement({ isAlert, children }: { isAlert: boolean; children: ReactNode }) {
  const text = Children.toArray(children)
    .filter((child) => typeof child !== "object")
    .join("");
  const said = useRef(isAlert ? "" : text);
  const navigation = use(NavigationContext);

  useEffect(() => {
    // A tab out of sight is drawn too, as when the language changes. A sheet is on no screen.
    const isInSight = navigation?.isFocused() ?? true;
    if (isInSight && text && text !== said.current)
      AccessibilityInfo.announceForAccessibility(text);
    said.current = text;
  }, [text, navigation]);

  return children;
}
