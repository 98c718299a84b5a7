/** Runs `work` one at a time. All calls that arrive during a run share the one run after it. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let current: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  const start = () => {
    next = null;
    current = work();
    return current;
  };
  return () => {
    next ??= current.then(start, start);
    return next;
  };
}
