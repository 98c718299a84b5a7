const UNASKED_MAX = 5;

/** `isPlain`: it surely happened, and the other side has not been edited since. */
type Deletion = { isPlain: boolean };

/** Which deletions are carried to the other side by themselves, and which ask first. */
export function sortDeletions<Each extends Deletion>(deletions: Each[], wasConfirmed: boolean) {
  const goesAhead = ({ isPlain }: Each) =>
    isPlain && wasConfirmed && deletions.length <= UNASKED_MAX;
  return {
    carried: deletions.filter(goesAhead),
    asking: deletions.filter((deletion) => !goesAhead(deletion)),
  };
}
