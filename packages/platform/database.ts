export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement, and gives its rows as arrays in column order. */
  query(sql: string, params?: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
};

export type Database = {
  open(): Promise<SqlConnection>;
};
