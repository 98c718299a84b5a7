const ignore = () => {};

/**
 * One connection sees its own uncommitted rows, so reads take turns with transactions:
 * side by side with each other, and never during a write.
 */
export function createTurnQueue() {
  let lastAlone = Promise.resolve();
  let everything = Promise.resolve();

  return {
    shared<Result>(work: () => Promise<Result>): Promise<Result> {
      const result = lastAlone.then(work);
      everything = Promise.allSettled([everything, result]).then(ignore);
      return result;
    },
    alone<Result>(work: () => Promise<Result>): Promise<Result> {
      const result = everything.then(work);
      lastAlone = result.then(ignore, ignore);
      everything = lastAlone;
      return result;
    },
  };
}
