import { useSyncExternalStore } from "react";

import { Keyboard } from "react-native";

function onKeyboardChange(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
}

export const useIsTyping = (): boolean =>
  useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
