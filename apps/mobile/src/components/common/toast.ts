import { describeFailure, isExpected } from "@packages/core/refusal";
import { i18n } from "@packages/i18n/translate";
import { create } from "zustand";

type Toast = { message: string; isFailure?: boolean; action?: { label: string; run(): unknown } };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast) => useToast.setState({ toast });
export const hideToast = () => useToast.setState({ toast: null });

export const showUndo = (message: string, undo: () => Promise<unknown>) =>
  showToast({ message, action: { label: i18n.t("common.undo"), run: undo } });

export function showFailure(error: unknown): void {
  if (!isExpected(error)) console.error(error);
  showToast({ message: describeFailure(error, i18n.t), isFailure: true });
}

/** Runs what a tap asked for, and tells the person when it fails. Resolves to whether it worked. */
export async function attempt(work: () => unknown): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}
