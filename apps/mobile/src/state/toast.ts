import { i18n } from "@packages/i18n/translate";
import { create } from "zustand";

type Action = { label: string; run(): unknown };
/** `offer` is a way to go on, shown before the `action`. */
type Toast = {
  message: string;
  isFailure?: boolean;
  isUndo?: boolean;
  action?: Action;
  offer?: Action;
};

export const useToast = create<{ toast: Toast | null; waiting: Toast[] }>(() => ({
  toast: null,
  waiting: [],
}));

export const showToast = (toast: Toast) => useToast.setState({ toast });
export const hideToast = () =>
  useToast.setState(({ waiting: [toast = null, ...waiting] }) => ({ toast, waiting }));

/** Once it is used, the Undo that it covered shows again, so that quick changes can all be undone. */
export function showUndo(message: string, undo: () => Promise<unknown>, offer?: Action): void {
  const covered = useToast.getState().toast;
  const run = () => {
    if (covered?.isUndo)
      useToast.setState(({ toast, waiting }) => ({
        toast: covered,
        waiting: toast ? [toast, ...waiting] : waiting,
      }));
    return undo();
  };
  showToast({ message, isUndo: true, action: { label: i18n.t("common.undo"), run }, offer });
}
