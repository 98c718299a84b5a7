const ignore = () => {};

/** Runs work in the order of the calls: `shared` work side by side, and `exclusive` work alone. */
export function createReadWriteLock() {
  let lastExclusive = Promise.resolve();
  let everything = Promise.resolve();

  return {
    shared<Result>(work: () => Promise<Result>): Promise<Result> {
      const result = lastExclusive.then(work);
      everything = Promise.allSettled([everything, result]).then(ignore);
      return result;
    },
    exclusive<Result>(work: () => Promise<Result>): Promise<Result> {
      const result = everything.then(work);
      lastExclusive = result.then(ignore, ignore);
      everything = lastExclusive;
      return result;
    },
  };
}
