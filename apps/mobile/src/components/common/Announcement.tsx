import { Children, type ReactNode, useEffect, useRef } from "react";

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

  useEffect(() => {
    if (text && text !== said.current) AccessibilityInfo.announceForAccessibility(text);
    said.current = text;
  }, [text]);

  return children;
}
