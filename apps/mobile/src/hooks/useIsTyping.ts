import { useCallback, useState } from "react";

import { Keyboard, Platform } from "react-native";

import { useWhileVisible } from "./useWhileVisible";

// The screens resize on these same keyboard events, so everything moves in one step.
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

/** Whether the keyboard is up. A covered screen is not told, so that it is not drawn anew. */
export function useIsTyping(): boolean {
  const [isTyping, setIsTyping] = useState(() => Keyboard.isVisible());

  useWhileVisible(
    useCallback(() => {
      if (!Keyboard.isVisible()) setIsTyping(false);
      const subscriptions = [
        Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsTyping(true)),
        Keyboard.addListener("keyboardWillHide", () => setIsTyping(false)),
        // A screen can open while the keyboard is already on its way out.
        Keyboard.addListener("keyboardDidHide", () => setIsTyping(false)),
      ];
      return () => {
        for (const subscription of subscriptions) subscription.remove();
      };
    }, []),
  );

  return isTyping;
}
