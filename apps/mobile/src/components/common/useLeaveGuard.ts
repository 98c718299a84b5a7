import { useRef } from "react";

import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { type Question, confirm } from "./confirm";

// A screen can have several guards, and one question is enough.
const handled = new WeakSet<object>();

/**
 * Asks before the person leaves a screen that has unsaved work, by its button or a back gesture.
 * Call the returned function first where leaving is meant, as after saving.
 */
export function useLeaveGuard(hasUnsavedWork: boolean, question: Question): () => void {
  const navigation = useNavigation();
  const isAllowed = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data: { action } }) => {
    if (handled.has(action)) return;
    handled.add(action);
    // A screen on top of this one, such as Split, closes both when it has saved the work itself.
    const isFinishedAbove = !navigation.isFocused() && action.type === "POP";
    if (isAllowed.current || isFinishedAbove || (await confirm(question)))
      navigation.dispatch(action);
  });

  return () => {
    isAllowed.current = true;
  };
}
