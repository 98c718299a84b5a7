// Converting a batch of the widest rows holds the thread for about 15 ms without a JIT.
const BATCH_SIZE = 250;

/** Splits rows or ids into statement-sized groups. An empty list gives none. */
export const batches = <Item>(items: readonly Item[], size = BATCH_SIZE): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** The rows for any number of ids. */
export const readInBatches = async <Id, Row>(ids: Id[], read: (batch: Id[]) => Promise<Row[]>) =>
  (await Promise.all(batches([...new Set(ids)]).map(read))).flat();
