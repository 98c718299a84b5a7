import { describeFailure, isExpected } from "@packages/core/lib/refusal";
import { i18n } from "@packages/i18n/translate";

import { hideToast, showToast, useToast } from "./toast";

export function logUnexpected(error: unknown): void {
  if (!isExpected(error)) console.error(error);
}

export function showFailure(error: unknown): void {
  logUnexpected(error);
  showToast({ message: describeFailure(error, i18n.t), isFailure: true });
}

/** For work that no tap asked for: it says which, and waits its turn so as not to push an Undo away. */
export function showBackgroundFailure(error: unknown, whatFailed: string): void {
  logUnexpected(error);
  const message = isExpected(error)
    ? `${whatFailed} ${describeFailure(error, i18n.t)}`
    : whatFailed;
  const { toast, waiting } = useToast.getState();
  if ([toast, ...waiting].some((each) => each?.message === message)) return;
  useToast.setState({ waiting: [...waiting, { message, isFailure: true }] });
  if (!toast) hideToast();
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
