/**
 * What a transaction has changed so far. Whoever writes a row notes it here, and the store's
 * reactions read it before the commit, so rows and commands know nothing of what reacts to them.
 */
export const createChanges = () => ({
  /** Lists whose name, order or tasks changed, deleted lists included. */
  lists: new Set<string>(),
  /** Tasks that the owner ticked when they were done already. */
  doneAgain: new Set<string>(),
  /** Tasks whose title, notes or other texts of their own changed. */
  taskTexts: new Set<string>(),
  /** New rows of `attachmentTexts`. */
  addedTexts: new Set<string>(),
  /** An attachment was edited or erased. */
  mayHaveUnusedTexts: false,
});

export type Changes = ReturnType<typeof createChanges>;
