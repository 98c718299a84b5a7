import { useEffect, useEffectEvent, useRef, useState } from "react";

import { describeFailure } from "@packages/core/lib/refusal";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { useLeaveGuard } from "./useLeaveGuard";

/** A stored text that is saved as it is typed. Spread `input` on the field, and show `error` by it. */
export function useSavedText(stored: string, save: (text: string) => Promise<unknown>) {
  const { lifecycle } = useCore().ports;
  const { t } = useTranslator();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const beforeEditing = useRef(stored);
  const latest = useRef(typed);
  const lastSave = useRef(Promise.resolve(true));

  async function saveTyped(text: string): Promise<boolean> {
    try {
      await save(text);
      setError(undefined);
      return true;
    } catch (failure) {
      setError(describeFailure(failure, t));
      // Put the old text back, or deleting a required text letter by letter would leave its first
      // letter saved.
      if (text.trim() === "" && latest.current === text)
        await save(beforeEditing.current).catch(() => {});
      return false;
    }
  }

  useLeaveGuard(error !== undefined && Boolean(typed?.trim()), {
    title: t("common.unsavedTitle"),
    body: error ?? "",
    confirmLabel: t("common.leave"),
    cancelLabel: t("draft.keep"),
  });
  // Try again when the person comes back: they may have been freeing up storage.
  const saveAgain = useEffectEvent(() => {
    if (error && typed?.trim()) lastSave.current = saveTyped(typed);
  });
  useEffect(() => lifecycle.onForegroundChange(saveAgain), [lifecycle]);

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
