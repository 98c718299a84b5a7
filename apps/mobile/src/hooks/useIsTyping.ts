import { useEffect, useState } from "react";

import { Keyboard, Platform } from "react-native";

// The screens resize on these same keyboard events, so everything moves in one step.
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

export function useIsTyping(): boolean {
  const [isTyping, setIsTyping] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsTyping(true)),
      Keyboard.addListener("keyboardWillHide", () => setIsTyping(false)),
      // A screen can open while the keyboard is already on its way out.
      Keyboard.addListener("keyboardDidHide", () => setIsTyping(false)),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }, []);

  return isTyping;
}
