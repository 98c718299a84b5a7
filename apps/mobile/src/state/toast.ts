import { i18n } from "@packages/i18n/translate";
import { create } from "zustand";

type Action = { label: string; run(): unknown };
/** `offer` is a way to go on, shown before the `action`. */
type Toast = { message: string; isFailure?: boolean; action?: Action; offer?: Action };

export const useToast = create<{ toast: Toast | null; waiting: Toast[] }>(() => ({
  toast: null,
  waiting: [],
}));

export const showToast = (toast: Toast) => useToast.setState({ toast });
export const hideToast = () =>
  useToast.setState(({ waiting: [toast = null, ...waiting] }) => ({ toast, waiting }));

export const showUndo = (message: string, undo: () => Promise<unknown>, offer?: Action) =>
  showToast({ message, action: { label: i18n.t("common.undo"), run: undo }, offer });
