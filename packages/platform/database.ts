export type SqlValue = string | number | null;

/** Paths are those of the `files` port, and name a file that is not open. */
export type SqlConnection = {
  /** Runs one statement, and gives its rows as arrays in column order. */
  query(sql: string, params?: SqlValue[]): Promise<unknown[][]>;
  /** Copies the database page by page, whatever its tables hold. No transaction may be open. */
  copyTo(path: string): Promise<void>;
  /** The other direction, as one transaction: a crash leaves all of the old or all of the new. */
  replaceFrom(path: string): Promise<void>;
  close(): Promise<void>;
};

export type Database = {
  open(): Promise<SqlConnection>;
  /** Opens another database, in the app's folder. */
  openFile(path: string): Promise<SqlConnection>;
  /** Makes a file the app's database. The present one must be closed, and is moved to `keepAt` unread. */
  swapIn(path: string, keepAt: string): Promise<void>;
};
