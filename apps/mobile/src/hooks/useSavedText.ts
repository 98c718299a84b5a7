import { useRef, useState } from "react";

import { describeFailure } from "@packages/core/refusal";

import { useWording } from "./useWording";

/** A stored text that is saved as it is typed. Spread `input` on the field, and show `error` by it. */
export function useSavedText(stored: string, save: (text: string) => Promise<unknown>) {
  const { t } = useWording();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const beforeEditing = useRef(stored);
  const lastSave = useRef(Promise.resolve(true));

  async function saveTyped(text: string): Promise<boolean> {
    try {
      await save(text);
      setError(undefined);
      return true;
    } catch (failure) {
      setError(describeFailure(failure, t));
      // Otherwise, deleting a required text letter by letter would leave its first letter saved.
      if (text.trim() === "" && latest.current === text)
        await save(beforeEditing.current).catch(() => {});
      return false;
    }
  }
  const latest = useRef(typed);

  const input = {
    value: typed ?? stored,
    onChangeText(text: string) {
      if (typed === undefined) beforeEditing.current = stored;
      latest.current = text;
      setTyped(text);
      lastSave.current = saveTyped(text);
    },
    // Text that could not be saved stays in the field.
    async onBlur() {
      if (await lastSave.current) setTyped(undefined);
    },
  };
  return { input, error };
}
